import type { Page } from "@playwright/test";

import { getMessage, sendInquiry } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { submitSignIn } from "./support/sign-in";
import { createUniqueName, registerUser } from "./support/users";

test("an inquiry leads to a sale and to a rating on the seller's page", async ({ openApp }) => {
  const [seller, buyer] = await Promise.all([registerUser(), registerUser()]);
  const listing = await publishListing(seller);
  const buyerPage = await openApp(buyer, `/listings/${listing.id}`);
  await buyerPage.getByRole("button", { name: "Noch verfügbar?" }).click();

  const sellerPage = await openApp(seller, "/chats");
  await sellerPage.getByRole("button", { name: buyer.user.displayName }).click();
  await sellerPage.getByRole("button", { name: "Weitere Aktionen" }).click();
  await sellerPage.getByRole("button", { name: "Als verkauft markieren" }).click();
  await expect(sellerPage.getByRole("radio", { name: buyer.user.displayName })).toBeChecked();
  await sellerPage.getByRole("button", { name: "Verkauf bestätigen" }).click();
  await sellerPage.getByRole("button", { name: "Fertig" }).click();

  await buyerPage.goto("/account/purchases");
  await buyerPage.getByRole("button", { name: "Bewerten", exact: true }).click();
  await buyerPage.getByRole("radio", { name: "4 Sterne" }).click();
  await buyerPage.getByRole("textbox", { name: "Deine Erfahrung" }).fill("Gesundes Tier.");
  await buyerPage.getByRole("button", { name: "Bewertung abgeben" }).click();
  await buyerPage.getByRole("button", { name: seller.user.displayName }).click();
  await buyerPage.getByRole("radio", { name: "Bewertungen · 1" }).click();

  await expect(buyerPage.getByText("4,0 von 5")).toBeVisible();
  await expect(buyerPage.getByText("Gesundes Tier.").filter({ visible: true })).toBeVisible();
});

test.describe("a seller reaches the chat about a listing", () => {
  let title: string;
  let buyerName: string;
  let page: Page;

  test.beforeEach(async ({ openApp }) => {
    const [seller, buyer] = await Promise.all([registerUser(), registerUser()]);
    const listing = await publishListing(seller);
    title = listing.title;
    buyerName = buyer.user.displayName;
    await sendInquiry(buyer, listing.id, "Noch verfügbar?");
    page = await openApp(seller, "/account/listings");
  });

  test("from the list of their listings", async () => {
    await page.getByRole("button", { name: "1 Anfrage" }).click();
    await page.getByRole("button", { name: `${buyerName}, ${title}` }).click();

    await expect(getMessage(page, "Noch verfügbar?")).toBeVisible();
  });

  test("from the listing's screen", async () => {
    await page.getByRole("button", { name: `${title}, Königspython` }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await page.getByRole("button", { name: "1 Anfrage" }).click();
    await page.getByRole("button", { name: `${buyerName}, ${title}` }).click();

    await expect(getMessage(page, "Noch verfügbar?")).toBeVisible();
  });
});

test("a shared link opens its listing after the sign-in", async ({ openApp }) => {
  const listing = await publishListing(await registerUser());
  const { user, password } = await registerUser();
  const page = await openApp(null, `/share/listing/${listing.id}`);

  await submitSignIn(page, user.email, password);

  await expect(page.getByRole("heading", { name: listing.title })).toBeVisible();
});

test("a search without results can be saved and reopened", async ({ openApp }) => {
  const query = createUniqueName("Baumpython");
  const page = await openApp(await registerUser());
  await page.getByRole("searchbox").fill(query);
  await expect(page.getByText("Keine Anzeigen gefunden")).toBeVisible();
  await page.getByRole("button", { name: "Suche speichern" }).click();
  await expect(page.getByRole("button", { name: "Suche gespeichert" })).toBeVisible();
  await page.getByRole("button", { name: "Filter zurücksetzen" }).click();

  await page.goto("/account/saved-searches");
  await page.getByRole("button", { name: query }).click();

  await expect(page.getByRole("searchbox")).toHaveValue(query);
});
