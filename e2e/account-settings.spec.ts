import { expect, test } from "./support/fixtures";
import { waitForMail } from "./support/mails";
import { submitSignIn } from "./support/sign-in";
import { createUniqueEmail, registerUser } from "./support/users";

test("after a confirmed address change only the new address signs in", async ({
  openApp,
  page: browserPage,
}) => {
  const testUser = await registerUser();
  const newEmail = createUniqueEmail();
  const page = await openApp(testUser, "/account");
  await page.getByRole("button", { name: "E-Mail-Adresse ändern" }).click();
  await page.getByLabel("Neue E-Mail-Adresse").fill(newEmail);
  await page.getByLabel("Aktuelles Passwort").fill(testUser.password);
  await page.getByRole("button", { name: "Bestätigungslink senden" }).click();
  await expect(page.getByText("Schau in dein neues Postfach")).toBeVisible();

  const mail = await waitForMail(newEmail, /neue E-Mail-Adresse/);
  await browserPage.goto(mail.links[0]);
  await browserPage.getByRole("button").click();
  await expect(browserPage.getByRole("heading", { name: "Adresse geändert" })).toBeVisible();

  const signInPage = await openApp(null);
  await submitSignIn(signInPage, testUser.user.email, testUser.password);
  await expect(signInPage.getByText("E-Mail-Adresse oder Passwort stimmt nicht.")).toBeVisible();
  await signInPage.getByLabel("E-Mail-Adresse").fill(newEmail);
  await signInPage.getByRole("button", { name: "Anmelden" }).click();
  await expect(signInPage.getByRole("heading", { name: "Markt" })).toBeVisible();
});
