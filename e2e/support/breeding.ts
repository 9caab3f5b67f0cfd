import type { Page } from "@playwright/test";

import { createAnimal } from "./animals";
import { grantTier } from "./billing";
import { registerUser } from "./users";

export const BREEDING_PATH = "/animals?segment=breeding";

/** Registers a Pro user with the ball pythons Balu and Nala. */
export async function createBreeder() {
  const breeder = await registerUser();
  await grantTier(breeder, "pro");
  const father = await createAnimal(breeder, { name: "Balu", sex: "male" });
  const mother = await createAnimal(breeder, { name: "Nala", sex: "female" });
  return { breeder, father, mother };
}

async function selectDate(page: Page, label: string, date: string) {
  await page.getByRole("button", { name: label }).click();
  await page.getByRole("textbox", { name: label }).fill(date);
  await page.getByRole("button", { name: "Fertig" }).click();
}

/** Leads from an empty breeding segment to the mating of Balu and Nala. */
export async function recordMating(page: Page) {
  await page.getByRole("button", { name: "Verpaarung eintragen" }).click();
  await page.getByRole("button", { name: "Weibchen auswählen" }).click();
  await page.getByRole("button", { name: /^Nala.*0\.1/ }).click();
  await page.getByRole("button", { name: "Männchen auswählen" }).click();
  await page.getByRole("button", { name: /^Balu.*1\.0/ }).click();
  await selectDate(page, "Verpaart am", "2026-02-14");
  await page.getByRole("button", { name: "Speichern" }).click();
}

/** Leads from a mating to its clutch of 6 eggs. */
export async function recordClutch(page: Page, laidDate = "2026-06-01") {
  await page.getByRole("button", { name: "Gelege eintragen" }).click();
  await selectDate(page, "Abgelegt am", laidDate);
  await page.getByRole("textbox", { name: "Gelegte Eier" }).fill("6");
  await page.getByRole("textbox", { name: "Bruttemperatur" }).fill("31,5");
  await page.getByRole("button", { name: "Speichern" }).click();
}

/** Starts and ends on a clutch. */
export async function recordHatch(page: Page, hatchedCount: number) {
  await page.getByRole("button", { name: "Schlupf eintragen" }).click();
  await page.getByRole("textbox", { name: "Schlüpflinge" }).fill(String(hatchedCount));
  await selectDate(page, "Schlupfdatum", "2026-07-28");
  await page.getByRole("button", { name: "Speichern" }).click();
}

/** Leads from a hatched clutch to the offer to list its profiles, KP-26-01 and the following. */
export async function createHatchlingProfiles(page: Page) {
  await page.getByRole("button", { name: "Schlüpflinge anlegen" }).click();
  await page.getByRole("textbox", { name: "Namenskürzel" }).fill("KP");
  await page.getByRole("button", { name: /^\d+ Profile? anlegen/ }).click();
  await page.getByRole("button", { name: "Jetzt inserieren" }).waitFor();
}

/** Leads from the offer to list the hatchlings to the first published listing. */
export async function publishFirstHatchling(page: Page, price: string) {
  await page.getByRole("button", { name: "Jetzt inserieren" }).click();
  await page.getByLabel("Preis", { exact: true }).fill(price);
  await page.getByRole("button", { name: "Veröffentlichen" }).click();
}
