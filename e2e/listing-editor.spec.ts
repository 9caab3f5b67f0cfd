import type { Page } from "@playwright/test";

import { getListing, getOwnListingsSummary, listOwnListings } from "@/api/generated";

import { grantTier } from "./support/billing";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import {
  applyRadius,
  BUYER_POSTCODE,
  getListingCard,
  POSTCODE_30_KM_AWAY,
  searchMarket,
} from "./support/market";
import { pickAndCropPhoto, uploadPhoto } from "./support/photos";
import { createUniqueEmail, createUniqueName, registerUser, type TestUser } from "./support/users";

async function submitSignUp(page: Page, postcode: string) {
  await page.getByRole("button", { name: "Konto erstellen" }).click();
  await page.getByLabel("E-Mail-Adresse").fill(createUniqueEmail());
  await page.getByLabel("Passwort", { exact: true }).fill("terrarium-2027");
  await page.getByRole("button", { name: "Weiter" }).click();
  await page.getByLabel("Anzeigename").fill("Mara");
  await page.getByLabel("Postleitzahl").fill(postcode);
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: "Konto erstellen" }).click();
}

async function fillAnimalForm(page: Page, title: string, scientificName = "Python regius") {
  await page.getByRole("textbox", { name: "Titel" }).fill(title);
  await page.getByRole("button", { name: "Art, Art wählen" }).click();
  await page.getByRole("dialog").getByRole("searchbox").fill(scientificName);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`, ${scientificName}$`) })
    .click();
  await page.getByRole("radio", { name: "Weiblich" }).click();
  await page.getByRole("textbox", { name: "Preis" }).fill("1.250,00");
}

async function publishFirstAnimal(page: Page) {
  await page.getByRole("button", { name: "Veröffentlichen" }).click();
  await page.getByRole("button", { name: "Ich bin mindestens 18" }).click();
  await expect(page.getByRole("heading", { name: "Deine Anzeige ist online" })).toBeVisible();
}

async function fetchOwnListings({ client }: TestUser) {
  const { data } = await listOwnListings({ client });
  return data.items;
}

test("a new user's animal is found from 30 km away at 50 km but not at 20 km", async ({
  openApp,
}) => {
  const title = createUniqueName("Pastel");
  const sellerPage = await openApp(null);
  await submitSignUp(sellerPage, POSTCODE_30_KM_AWAY);
  await sellerPage.getByRole("button", { name: "Inserieren" }).click();
  await pickAndCropPhoto(sellerPage);
  await expect(sellerPage.getByText("Titelbild")).toBeVisible();
  await fillAnimalForm(sellerPage, title);
  await publishFirstAnimal(sellerPage);

  const buyerPage = await openApp(await registerUser({ postcode: BUYER_POSTCODE }));
  await searchMarket(buyerPage, title);
  await applyRadius(buyerPage, 20);
  await expect(buyerPage.getByText("Keine Anzeigen gefunden")).toBeVisible();
  await applyRadius(buyerPage, 50);
  await getListingCard(buyerPage, title).click();

  await expect(buyerPage.getByRole("heading", { name: title })).toBeVisible();
  await expect(buyerPage.getByRole("button", { name: "Foto 1 von 1" })).toBeVisible();
});

test("a free account's 21st listing shows the upgrade prompt and stays a draft", async ({
  openApp,
}) => {
  const seller = await registerUser();
  await Promise.all(Array.from({ length: 20 }, () => publishListing(seller)));
  const page = await openApp(seller, "/listings/new");
  await fillAnimalForm(page, "Nummer 21");

  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  await expect(page.getByRole("dialog")).toContainText("Dein Tarif erlaubt 20 Anzeigen");
  const { data: summary } = await getOwnListingsSummary({ client: seller.client });
  expect(summary.counts).toMatchObject({ active: 20, draft: 1 });
});

test("a Plus account's 11th photo is refused", async ({ openApp }) => {
  const seller = await registerUser();
  await grantTier(seller, "plus");
  const photoIds = await Promise.all(
    Array.from({ length: 9 }, () => uploadPhoto(seller, "listing")),
  );
  const listing = await publishListing(seller, { photoIds });
  const page = await openApp(seller, `/listings/${listing.id}/edit`);
  await pickAndCropPhoto(page);
  await expect(page.getByText("10 / 10", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Fotos hinzufügen" }).click();

  await expect(page.getByRole("dialog")).toContainText("Dein Tarif erlaubt 10 Fotos pro Anzeige");
});

test("a failed upload keeps the draft and can be retried", async ({ openApp }) => {
  const seller = await registerUser();
  const page = await openApp(seller, "/listings/new");
  await fillAnimalForm(page, "Banana Pied");
  await page.route("**/media", (route) => route.abort(), { times: 1 });
  await pickAndCropPhoto(page);

  await page.getByRole("button", { name: /nicht hochgeladen, wiederholen/ }).click();
  await expect(page.getByText("Titelbild")).toBeVisible();
  await publishFirstAnimal(page);

  expect(await fetchOwnListings(seller)).toMatchObject([
    { title: "Banana Pied", photoIds: [expect.any(String)] },
  ]);
});

test("publishing offline says so and keeps the input", async ({ openApp }) => {
  const seller = await registerUser();
  const page = await openApp(seller, "/listings/new");
  await fillAnimalForm(page, "Mojave");

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Veröffentlichen" }).click();
  await expect(page.getByText(/^Keine Verbindung zum Server\. /)).toBeVisible();
  await page.context().setOffline(false);
  await publishFirstAnimal(page);

  expect(await fetchOwnListings(seller)).toMatchObject([{ title: "Mojave", priceCents: 125_000 }]);
});

test("a typed Annex A subspecies needs the certificate number", async ({ openApp }) => {
  const seller = await registerUser();
  const page = await openApp(seller, "/listings/new");
  await fillAnimalForm(page, "Argentinische Boa", "Boa constrictor");
  await page.getByRole("textbox", { name: "Unterart" }).fill("occidentalis");

  await page.getByRole("button", { name: "Veröffentlichen" }).click();
  await expect(page.getByText("Geschützt nach Anhang A")).toBeVisible();
  await page.getByRole("textbox", { name: "Nummer der EU-Bescheinigung" }).fill("DE-K-260412");
  await publishFirstAnimal(page);

  expect(await fetchOwnListings(seller)).toMatchObject([
    { ownerDetails: { certificateNumber: "DE-K-260412" } },
  ]);
});

test("reopening and saving a listing changes nothing", async ({ openApp }) => {
  const seller = await registerUser();
  const listing = await publishListing(seller, {
    priceCents: 125_050,
    isNegotiable: true,
    postcode: "01067",
    birthDate: "2025-07-01",
    birthDatePrecision: "month",
    photoIds: [await uploadPhoto(seller, "listing"), await uploadPhoto(seller, "listing")],
  });
  const page = await openApp(seller, `/listings/${listing.id}/edit`);

  await page.getByRole("button", { name: "Speichern" }).click();

  await expect(page.getByText("Änderungen gespeichert")).toBeVisible();
  const { data } = await getListing({ client: seller.client, path: { listing_id: listing.id } });
  expect(data).toEqual(listing);
});

test("one tap after publishing opens a copy that is ready to publish", async ({ openApp }) => {
  const seller = await registerUser();
  const page = await openApp(seller, "/listings/new");
  await fillAnimalForm(page, "Schlüpfling 1");
  await publishFirstAnimal(page);

  await page.getByRole("button", { name: "Kopie erstellen" }).click();
  await page.getByRole("textbox", { name: "Titel" }).fill("Schlüpfling 2");
  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  await expect(page.getByRole("heading", { name: "Deine Anzeige ist online" })).toBeVisible();
  expect(await fetchOwnListings(seller)).toMatchObject([
    { title: "Schlüpfling 2", status: "active" },
    { title: "Schlüpfling 1", status: "active" },
  ]);
});
