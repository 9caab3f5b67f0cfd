import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { confirmAdult, copyListing, sharePedigree } from "@/api/generated";

import { createAnimal } from "./support/animals";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { scanImage } from "./support/scanner";
import { registerUser } from "./support/users";

async function createFamily() {
  const keeper = await registerUser();
  const father = await createAnimal(keeper, { name: "Balu", sex: "male" });
  const daughter = await createAnimal(keeper, {
    name: "Nala",
    sex: "female",
    morph: "Pastel",
    fatherId: father.id,
  });
  return { keeper, father, daughter };
}

test("an animal cannot become a parent of its own father", async ({ openApp }) => {
  const { keeper, daughter } = await createFamily();
  const page = await openApp(keeper, `/animals/${daughter.id}/pedigree`);

  await page.getByRole("button", { name: "Mutter von Balu ergänzen" }).click();
  await page.getByRole("button", { name: "Tier auswählen" }).click();
  await page.getByRole("button", { name: /^Nala.*0\.1/ }).click();
  await page.getByRole("button", { name: "Speichern" }).click();

  await expect(page.getByText("Ein Tier kann nicht sein eigener Vorfahre sein.")).toBeVisible();
});

test("a shared QR code opens the pedigree until it is withdrawn", async ({ openApp }) => {
  const { keeper, daughter } = await createFamily();
  const keeperPage = await openApp(keeper, `/animals/${daughter.id}/pedigree`, {
    colorScheme: "dark",
  });
  await keeperPage.getByRole("button", { name: "Per QR-Code teilen" }).click();
  await keeperPage.getByRole("button", { name: "QR-Code erstellen" }).click();
  await keeperPage.getByRole("img", { name: "QR-Code zum Stammbaum von Nala" }).waitFor();
  const screenshot = await keeperPage.screenshot();

  const visitorPage = await openApp(await registerUser(), "/scan");
  await scanImage(visitorPage, screenshot);
  await expect(visitorPage.getByText("Gültig", { exact: true })).toBeVisible();
  await expect(visitorPage.getByLabel("Vater von Nala: Balu")).toBeVisible();

  await keeperPage.getByRole("button", { name: "Freigabe zurückziehen" }).click();
  await keeperPage.getByRole("button", { name: "Zurückziehen", exact: true }).click();
  await expect(keeperPage.getByText("Noch nicht geteilt")).toBeVisible();

  await visitorPage.getByRole("button", { name: "Zurück" }).click();
  await scanImage(visitorPage, screenshot);
  await expect(visitorPage.getByText("Dieser Link ist nicht gültig")).toBeVisible();
});

test("scanning an own animal's label opens its profile", async ({ openApp }) => {
  const { keeper, daughter } = await createFamily();
  const page = await openApp(keeper, `/animals/${daughter.id}/share`);
  await page.getByRole("button", { name: "QR-Code erstellen" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Etikett zum Drucken" }).click();
  const label = await readFile(await (await download).path());

  await page.getByRole("button", { name: "Zurück", exact: true }).click();
  await page.getByRole("tab", { name: "Meine Tiere" }).click();
  await page.getByRole("button", { name: "QR-Code scannen" }).click();
  await scanImage(page, label);

  await expect(page).toHaveURL(`/animals/${daughter.id}`);
});

test("a shared pedigree opens while signed out", async ({ openApp }) => {
  const { keeper, daughter } = await createFamily();
  const { data: share } = await sharePedigree({
    client: keeper.client,
    path: { animal_id: daughter.id },
  });

  const page = await openApp(null, `/share/pedigree/${share.token}`);

  await expect(page.getByLabel("Vater von Nala: Balu")).toBeVisible();
});

test("back leads from a link opened while signed out to the welcome screen", async ({
  openApp,
}) => {
  const page = await openApp(null, "/share/pedigree/unknown");

  await page.getByRole("button", { name: "Zurück" }).first().click();

  await expect(page.getByRole("button", { name: "Konto erstellen" })).toBeVisible();
});

test("an own pedigree that was never opened is readable after an offline restart", async ({
  openApp,
}) => {
  const { keeper, father, daughter } = await createFamily();
  const page = await openApp(keeper, `/animals/${father.id}/pedigree`);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("writableIds"));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto(`/animals/${daughter.id}/pedigree`);

  await expect(page.getByLabel("Vater von Nala: Balu")).toBeVisible();
});

test("a listing created from a profile shows its pedigree", async ({ openApp }) => {
  const { keeper, daughter } = await createFamily();
  await confirmAdult({ client: keeper.client });
  const page = await openApp(keeper, `/listings/new?animalId=${daughter.id}`);

  await page.getByLabel("Preis", { exact: true }).fill("240");
  await page.getByRole("button", { name: "Veröffentlichen" }).click();
  await page.getByRole("button", { name: "Anzeige ansehen" }).click();

  await expect(page.getByLabel("Vater von Nala: Balu")).toBeVisible();
});

test("the copy of a linked listing is filled from the first offered sibling", async ({
  openApp,
}) => {
  const { keeper, father, daughter } = await createFamily();
  await createAnimal(keeper, { name: "Simba", sex: "male", morph: "Clown", fatherId: father.id });
  const listing = await publishListing(keeper, { animalId: daughter.id });
  const { data: copy } = await copyListing({
    client: keeper.client,
    path: { listing_id: listing.id },
    body: { clientId: randomUUID() },
  });
  const page = await openApp(keeper, `/listings/${copy.id}/edit`);

  await page.getByRole("heading", { name: "Für welches Tier ist die Kopie?" }).waitFor();
  await page.getByRole("button", { name: "1.0 Königspython" }).first().click();

  await expect(page.getByRole("textbox", { name: "Morph" })).toHaveValue("Clown");
});
