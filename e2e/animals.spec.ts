import { listRecords } from "@/api/generated";

import { createAnimal } from "./support/animals";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { registerUser, type TestUser } from "./support/users";

async function fetchFeedings({ client }: TestUser, animalId: string) {
  const { data } = await listRecords({
    client,
    path: { animal_id: animalId },
    query: { kind: "feeding" },
  });
  return data.items;
}

test("a feeding round logged offline survives a restart and syncs once", async ({ openApp }) => {
  const keeper = await registerUser();
  const nala = await createAnimal(keeper, { name: "Nala", enclosure: "Rack A" });
  const balu = await createAnimal(keeper, { name: "Balu", enclosure: "Rack A" });
  const odin = await createAnimal(keeper, { name: "Odin", enclosure: "Rack B" });
  const page = await openApp(keeper, "/animals?segment=due");
  // The query cache is written with a delay.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("listAnimals"));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole("button", { name: "Futterrunde" }).click();
  await page.getByRole("checkbox", { name: "Rack A" }).click();
  await page.getByRole("button", { name: "Balu hat verweigert" }).click();
  await page.getByRole("button", { name: "2 Fütterungen speichern" }).click();
  await page.getByRole("button", { name: "Ratte" }).click();
  await page.getByRole("button", { name: "Übernehmen" }).click();
  const unsentNotice = page.getByText("2 Einträge sind auf dem Handy gespeichert");
  await expect(unsentNotice).toBeVisible();
  await page.reload();
  await expect(unsentNotice).toBeVisible();
  await page.getByRole("radio", { name: "Tiere" }).click();
  await page.getByRole("button", { name: /^Nala.*zuletzt gefüttert heute/ }).click();
  await page.getByRole("tab", { name: "Fütterungen" }).click();
  const pendingPill = page.getByText("wird gesendet", { exact: true });
  await expect(pendingPill).toBeVisible();

  await page.unrouteAll();

  await expect(pendingPill).toBeHidden({ timeout: 40_000 });
  await expect(page.getByText("1 × Ratte")).toHaveCount(1);
  await expect.poll(() => fetchFeedings(keeper, balu.id)).toMatchObject([{ refused: true }]);
  expect(await fetchFeedings(keeper, nala.id)).toMatchObject([{ food: "Ratte", refused: false }]);
  expect(await fetchFeedings(keeper, odin.id)).toEqual([]);
});

test("saving a new animal opens its profile", async ({ openApp }) => {
  const page = await openApp(await registerUser(), "/animals");

  await page.getByRole("button", { name: "Tier anlegen" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Mango");
  await page.getByRole("button", { name: /^Art/ }).click();
  await page.getByRole("button", { name: /^Leopardgecko/ }).click();
  await page.getByRole("button", { name: "Speichern" }).click();

  await expect(page.getByRole("tab", { name: "Gewicht" })).toBeVisible();
});

test("a corrected weight updates the chart", async ({ openApp }) => {
  const keeper = await registerUser();
  const animal = await createAnimal(keeper);
  const page = await openApp(keeper, `/animals/${animal.id}`);
  await page.getByRole("tab", { name: "Gewicht" }).click();
  await page.getByRole("button", { name: "Gewicht eintragen" }).click();
  await page.getByRole("textbox", { name: "Gewicht" }).fill("12,5");
  await page.getByRole("button", { name: "Speichern" }).click();

  await page.getByRole("button", { name: /^12,5\sg/ }).click();
  await page.getByRole("textbox", { name: "Gewicht" }).fill("13,5");
  await page.getByRole("button", { name: "Speichern" }).click();

  await expect(page.getByRole("img", { name: /Gewichtsverlauf von 13,5\sg/ })).toBeVisible();
});
