import { expect, test } from "./support/fixtures";
import { waitForMail } from "./support/mails";
import { submitSignIn } from "./support/sign-in";
import { registerUser } from "./support/users";

test("a user stays signed in after a restart", async ({ openApp }) => {
  const { user, password } = await registerUser();
  const page = await openApp(null);
  await submitSignIn(page, ` ${user.email.toUpperCase()} `, password);
  await expect(page.getByRole("heading", { name: "Markt" })).toBeVisible();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Markt" })).toBeVisible();
});

test("signing out leads to the welcome screen", async ({ openApp }) => {
  const page = await openApp(await registerUser(), "/account");

  await page.getByRole("button", { name: "Abmelden" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Abmelden" }).click();

  await expect(page.getByRole("button", { name: "Ich habe schon ein Konto" })).toBeVisible();
});

test("the mailed link confirms the address", async ({ openApp, page: browserPage }) => {
  const testUser = await registerUser();
  const page = await openApp(testUser, "/account");
  await expect(page.getByText("Bestätige deine E-Mail-Adresse")).toBeVisible();

  const mail = await waitForMail(testUser.user.email, /bestätig/i);
  await browserPage.goto(mail.links[0]);
  await browserPage.getByRole("button").click();
  await page.reload();

  await expect(page.getByRole("button", { name: "Abmelden" })).toBeVisible();
  await expect(page.getByText("Bestätige deine E-Mail-Adresse")).toBeHidden();
});

test("a forgotten password is replaced through the mailed link", async ({ openApp }) => {
  const { user } = await registerUser();
  const page = await openApp(null, "/reset-password");
  await page.getByLabel("E-Mail-Adresse").fill(user.email);
  await page.getByRole("button", { name: "Link senden" }).click();

  const mail = await waitForMail(user.email, /Passwort/);
  await page.goto(mail.links[0]);
  await page.getByLabel("Neues Passwort").fill("ein-neues-passwort");
  await page.getByLabel("Wiederholen").fill("ein-neues-passwort");
  await page.getByRole("button").click();
  await page.goto("/");
  await submitSignIn(page, user.email, "ein-neues-passwort");

  await expect(page.getByRole("heading", { name: "Markt" })).toBeVisible();
});
