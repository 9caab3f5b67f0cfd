import { readFile } from "node:fs/promises";

import { createAnimal } from "./support/animals";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { submitSignIn } from "./support/sign-in";
import { registerUser } from "./support/users";

test("a keeper requests an export and downloads the archive", async ({ openApp }) => {
  const keeper = await registerUser();
  await createAnimal(keeper);
  const page = await openApp(keeper, "/account");
  await page.getByRole("button", { name: "Daten exportieren" }).click();
  await page.getByRole("button", { name: "Archiv anfordern" }).click();
  await expect(page.getByText("Dein Archiv ist fertig")).toBeVisible({ timeout: 60_000 });

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Archiv herunterladen" }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^sonnenplatz-[\d-]+\.zip$/);
  expect(await readFile(await download.path(), "latin1")).toContain("animals/animals.json");
});

test("an account that was deleted in the app no longer signs in", async ({ openApp }) => {
  const keeper = await registerUser();
  await createAnimal(keeper);
  const page = await openApp(keeper, "/account");
  await page.getByRole("button", { name: "Konto löschen" }).click();
  await page.getByRole("button", { name: "Weiter zum Löschen" }).click();
  await page.getByLabel("Aktuelles Passwort").fill(keeper.password);
  await page.getByRole("button", { name: "Konto endgültig löschen" }).click();
  await expect(page.getByText("Dein Konto wurde gelöscht.")).toBeVisible();

  await submitSignIn(page, keeper.user.email, keeper.password);

  await expect(page.getByText("E-Mail-Adresse oder Passwort stimmt nicht.")).toBeVisible();
});

test("a deletion on the web page clears the signed-in app", async ({
  openApp,
  page: browserPage,
}) => {
  const keeper = await registerUser();
  await createAnimal(keeper, { name: "Nala" });
  const page = await openApp(keeper, "/animals");
  await expect(page.getByText("Nala")).toBeVisible();

  await browserPage.goto(`${API_URL}/delete-account`);
  await browserPage.getByLabel("E-Mail-Adresse").fill(keeper.user.email);
  await browserPage.getByLabel("Passwort").fill(keeper.password);
  await browserPage.getByRole("checkbox").check();
  await browserPage.getByRole("button", { name: "Konto löschen" }).click();

  await expect(page.getByText("Dein Konto wurde gelöscht.")).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toMatch(new RegExp(`Nala|${keeper.user.id}`));
});
