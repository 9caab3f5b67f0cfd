import { createAnimal } from "./support/animals";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { createUniqueName, registerUser, signInDemoUser } from "./support/users";

test("a reported listing is removed, explained to its seller and restored", async ({ openApp }) => {
  const [seller, reporter] = await Promise.all([registerUser(), registerUser()]);
  const listing = await publishListing(seller);
  const reporterPage = await openApp(reporter, `/listings/${listing.id}`);
  await reporterPage.getByRole("button", { name: "Anzeige melden" }).click();
  await reporterPage.getByRole("radio", { name: "Betrug" }).click();
  await reporterPage.getByRole("button", { name: "Meldung senden" }).click();
  await reporterPage.getByRole("button", { name: "Fertig" }).click();

  const page = await openApp(await signInDemoUser("moderator"), "/account");
  await page.getByRole("button", { name: /^Moderation, \d+ offen/ }).click();
  await page.getByRole("button", { name: /^Meldungen/ }).click();
  await page.getByRole("button", { name: listing.title }).click();
  await page.getByRole("button", { name: "Entscheiden", exact: true }).click();
  await page.getByRole("radio", { name: "Anzeige entfernen" }).click();
  await page.getByRole("textbox", { name: "Begründung" }).fill("Die Angaben stimmen nicht.");
  await page.getByRole("button", { name: "Anzeige entfernen" }).click();
  await expect(reporterPage.getByText(listing.title)).toHaveCount(0);

  const sellerPage = await openApp(seller, "/notifications");
  await sellerPage.getByRole("button", { name: "Maßnahme getroffen" }).click();
  await expect(sellerPage.getByRole("heading", { name: "Anzeige entfernt" })).toBeVisible();
  await expect(sellerPage.getByRole("button", { name: "Widerspruch einlegen" })).toBeVisible();

  await page
    .getByRole("button", { name: "Anzeige entfernt" })
    .filter({ hasText: listing.title })
    .click();
  await page.getByRole("button", { name: "Rückgängig machen" }).click();
  await page.getByRole("textbox", { name: "Begründung" }).fill("Die Belege liegen jetzt vor.");
  await page.getByRole("button", { name: "Jetzt rückgängig machen" }).click();

  await expect(sellerPage.getByText("Diese Entscheidung ist aufgehoben")).toBeVisible();
  await reporterPage.reload();
  await expect(reporterPage.getByRole("heading", { name: listing.title })).toBeVisible();
});

test("a requested species is added and reaches its keeper's animal", async ({ openApp }) => {
  const keeper = await registerUser();
  const requestedName = createUniqueName("Höhlengecko");
  const scientificName = createUniqueName("Goniurosaurus");
  const animal = await createAnimal(keeper, { speciesId: null, customSpeciesName: requestedName });

  const page = await openApp(await signInDemoUser("moderator"), "/moderation/species/requests");
  await page.getByRole("button", { name: requestedName }).click();
  await page.getByText("Als neue Art anlegen").click();
  await page.getByLabel("Wissenschaftlicher Name").fill(scientificName);
  await page.getByLabel("Englischer Name").fill("Cave gecko");
  await page.getByRole("radio", { name: "Geckos" }).click();
  await page.getByRole("button", { name: "Speichern" }).click();
  await expect(page.getByText("Art gespeichert")).toBeVisible();

  const keeperPage = await openApp(keeper, `/animals/${animal.id}`);
  await expect(keeperPage.getByText(scientificName).first()).toBeVisible();
});
