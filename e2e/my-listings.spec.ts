import type { Page } from "@playwright/test";

import { boostListing, pauseListing } from "@/api/generated";

import { grantTier } from "./support/billing";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { registerUser } from "./support/users";

async function selectMenuAction(page: Page, title: string, action: string) {
  await page.getByRole("button", { name: `Weitere Aktionen für ${title}` }).click();
  await page.getByRole("button", { name: action }).click();
}

test("ending a vacation restores 3 active listings and leaves 1 paused", async ({ openApp }) => {
  const seller = await registerUser();
  await Promise.all(Array.from({ length: 3 }, () => publishListing(seller)));
  const pausedListing = await publishListing(seller);
  await pauseListing({ client: seller.client, path: { listing_id: pausedListing.id } });
  const page = await openApp(seller, "/account");
  await page.getByRole("button", { name: "Meine Anzeigen" }).click();

  await page.getByRole("switch", { name: "Urlaubsmodus" }).click();
  await expect(page.getByRole("tab", { name: "Pausiert · 4" })).toBeVisible();
  await page.getByRole("switch", { name: "Urlaubsmodus" }).click();

  await expect(page.getByRole("tab", { name: "Aktiv · 3" })).toBeVisible();
  await page.getByRole("tab", { name: "Pausiert · 1" }).click();
  await expect(page.getByRole("button", { name: `${pausedListing.title},` })).toBeVisible();
});

test("a Plus account's third boost disables the button until the 1st", async ({ openApp }) => {
  const seller = await registerUser();
  await grantTier(seller, "plus");
  const { client } = seller;
  for (let boostCount = 0; boostCount < 2; boostCount += 1) {
    await boostListing({ client, path: { listing_id: (await publishListing(seller)).id } });
  }
  await Promise.all([publishListing(seller), publishListing(seller)]);
  const page = await openApp(seller, "/account/listings");

  await page.getByRole("button", { name: "Boosten" }).first().click();
  await page.getByRole("button", { name: "Boost einsetzen" }).click();

  await expect(page.getByText("0/3")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Boost ab 1\. / }).first()).toBeDisabled();
});

test("a paused listing moves to its tab and returns when resumed", async ({ openApp }) => {
  const seller = await registerUser();
  const { title } = await publishListing(seller);
  const page = await openApp(seller, "/account/listings");

  await selectMenuAction(page, title, "Pausieren");
  await page.getByRole("tab", { name: "Pausiert · 1" }).click();
  await page.getByRole("button", { name: "Aktivieren" }).click();
  await page.getByRole("tab", { name: "Aktiv · 1" }).click();

  await expect(page.getByRole("button", { name: `${title},` })).toBeVisible();
});

test("deleting a listing reduces the used quota", async ({ openApp }) => {
  const seller = await registerUser();
  const { title } = await publishListing(seller);
  const page = await openApp(seller, "/account/listings");
  await expect(page.getByText("1/20")).toBeVisible();

  await selectMenuAction(page, title, "Löschen");
  await page.getByRole("alertdialog").getByRole("button", { name: "Löschen" }).click();

  await expect(page.getByText("0/20")).toBeVisible();
});

test("an accessory saved as a draft is published from the list", async ({ openApp }) => {
  const page = await openApp(await registerUser(), "/account/listings");
  await page.getByRole("button", { name: "Inserieren" }).click();
  await page.getByRole("radio", { name: "Zubehör" }).click();
  await page.getByRole("textbox", { name: "Titel" }).fill("Glasterrarium");
  await page.getByRole("radio", { name: "Terrarien" }).click();
  await page.getByRole("textbox", { name: "Preis" }).fill("19,99");
  await page.getByRole("button", { name: "Entwurf sichern" }).click();

  await page.getByRole("tab", { name: "Entwürfe · 1" }).click();
  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  await expect(page.getByRole("heading", { name: "Deine Anzeige ist online" })).toBeVisible();
});
