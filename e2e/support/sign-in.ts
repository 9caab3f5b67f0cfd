import type { Page } from "@playwright/test";

/** Submits the sign-in form, starting from the welcome screen. */
export async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole("button", { name: "Ich habe schon ein Konto" }).click();
  await page.getByLabel("E-Mail-Adresse").fill(email);
  await page.getByLabel("Passwort", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Anmelden" }).click();
}
