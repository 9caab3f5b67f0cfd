import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { findSpecies, publishListing } from "./support/listings";
import {
  applyRadius,
  BUYER_POSTCODE,
  getListingCard,
  POSTCODE_30_KM_AWAY,
  searchMarket,
} from "./support/market";
import { createUniqueName, registerUser, signInDemoUser } from "./support/users";

test("a listing 30 km away is hidden at 20 km and opens at 50 km", async ({ openApp }) => {
  const { title } = await publishListing(await registerUser({ postcode: POSTCODE_30_KM_AWAY }));
  const page = await openApp(await registerUser({ postcode: BUYER_POSTCODE }));
  await searchMarket(page, title);

  await applyRadius(page, 20);
  await expect(page.getByText("Keine Anzeigen gefunden")).toBeVisible();

  await applyRadius(page, 50);
  await getListingCard(page, title).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await expect(page.getByText(POSTCODE_30_KM_AWAY)).toContainText("30 km");
});

test("the search shows only matching listings", async ({ openApp }) => {
  const seller = await registerUser();
  const matchingListing = await publishListing(seller);
  await publishListing(seller);
  const page = await openApp(await registerUser());

  await searchMarket(page, `Koenigspython ${matchingListing.title}`);

  await expect(page.getByRole("button", { name: /€/ })).toHaveText([
    new RegExp(matchingListing.title),
  ]);
});

test("a card's height does not depend on its title", async ({ openApp }) => {
  const seller = await registerUser();
  const titles = [createUniqueName("Pied"), createUniqueName("Piebald mit hohem Weißanteil")];
  await Promise.all(titles.map((title) => publishListing(seller, { title })));
  const page = await openApp(await registerUser());

  const heights: number[] = [];
  for (const title of titles) {
    await searchMarket(page, title);
    await expect(page.getByRole("button", { name: /€/ })).toHaveText([new RegExp(title)]);
    heights.push((await getListingCard(page, title).boundingBox())!.height);
  }

  expect(heights[1]).toBe(heights[0]);
});

test("a long species name is whole below a two-line title", async ({ openApp }) => {
  const seller = await registerUser();
  const { title } = await publishListing(seller, {
    title: createUniqueName("Conda het. Albino aus eigener Nachzucht"),
    speciesId: (await findSpecies(seller, "Heterodon nasicus")).id,
  });
  const page = await openApp(await registerUser());

  await searchMarket(page, title);

  const speciesName = getListingCard(page, title).getByText("Westliche");
  await expect(speciesName).toBeInViewport({ ratio: 1 });
  const overflow = await speciesName.evaluate((text) => ({
    width: text.scrollWidth - text.clientWidth,
    height: text.scrollHeight - text.clientHeight,
  }));
  expect(overflow).toEqual({ width: 0, height: 0 });
});

test("a recent search can be repeated after a restart", async ({ openApp }) => {
  const { title } = await publishListing(await registerUser());
  const page = await openApp(await registerUser());
  await searchMarket(page, title);
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByRole("searchbox")).not.toBeFocused();
  await searchMarket(page, "");
  await page.reload();

  await page.getByRole("searchbox").click();
  await page.getByRole("button", { name: title, exact: true }).click();

  await expect(page.getByRole("button", { name: /€/ })).toHaveText([new RegExp(title)]);
});

test("a seller's page keeps its scroll position when the tab changes", async ({ openApp }) => {
  const seller = await signInDemoUser("pro");
  const page = await openApp(await registerUser(), `/users/${seller.user.id}`);
  const ratingsTab = page.getByRole("radio", { name: /^Bewertungen/ });
  const sellerName = page.getByRole("heading", { name: seller.user.displayName });
  await page.getByRole("button", { name: /€/ }).first().hover();
  await page.mouse.wheel(0, 150);
  await expect(sellerName).not.toBeInViewport();

  await ratingsTab.click();

  await expect(ratingsTab).toBeChecked();
  await expect(sellerName).toBeAttached();
  await expect(sellerName).not.toBeInViewport();
});

test("resetting an empty result restores the feed", async ({ openApp }) => {
  await publishListing(await registerUser());
  const page = await openApp(await registerUser());
  await page.getByRole("button", { name: "Geckos", exact: true }).click();
  await searchMarket(page, createUniqueName("Baumpython"));
  await expect(page.getByText("Keine Anzeigen gefunden")).toBeVisible();

  await page.getByRole("button", { name: "Filter zurücksetzen" }).click();

  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expect(page.getByRole("button", { name: "Geckos entfernen" })).toBeHidden();
  await expect(page.getByRole("button", { name: /€/ }).first()).toBeVisible();
});

test("the filtered feed is readable offline after a restart", async ({ openApp }) => {
  const { title } = await publishListing(await registerUser());
  const page = await openApp(await registerUser());
  await searchMarket(page, title);
  // The cache is written with a delay, and only for queries that have data.
  await page.waitForFunction(
    (query) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith("query-cache") && value.includes(`"query":"${query}"`),
      ),
    title,
  );

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText("Du bist offline")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue(title);
  await expect(getListingCard(page, title)).toBeVisible();
});
