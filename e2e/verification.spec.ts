import { expect, test } from "./support/fixtures";
import { registerUser, signInDemoUser } from "./support/users";

test("an approved application gives the badge and the map opt-in", async ({
  openApp,
  page: documentPage,
}) => {
  await documentPage.setContent("<h1>Sachkundenachweis</h1>");
  const pdf = {
    name: "sachkunde.pdf",
    mimeType: "application/pdf",
    buffer: await documentPage.pdf(),
  };
  const breeder = await registerUser();
  const page = await openApp(breeder, "/account");
  await page.getByRole("button", { name: "Züchter-Verifizierung" }).click();
  await page.getByRole("button", { name: "Siegel beantragen" }).click();
  await page.getByRole("checkbox", { name: "Sachkundenachweis" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Datei wählen" }).click();
  await (await fileChooser).setFiles(pdf);
  await expect(page.getByText("Hochgeladen", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Antrag senden" }).click();
  await expect(page.getByText("Wir prüfen deinen Antrag")).toBeVisible();

  const moderatorPage = await openApp(await signInDemoUser("moderator"), "/moderation");
  await moderatorPage.getByRole("button", { name: "Verifizierungen" }).click();
  await moderatorPage.getByRole("button", { name: breeder.user.displayName }).click();
  await expect(moderatorPage.getByRole("button", { name: "Seite 1 von 1" })).toBeVisible();
  await moderatorPage.getByRole("button", { name: "Annehmen" }).click();
  await moderatorPage.getByRole("button", { name: "Siegel vergeben" }).click();
  await expect(moderatorPage.getByText(/mit der Entscheidung gelöscht/)).toBeVisible();

  await expect(page.getByRole("heading", { name: "Du bist verifiziert" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Verifiziert" })).toBeVisible();
  await page.getByRole("switch", { name: "Auf der Karte zeigen" }).click();
  await expect(page.getByRole("switch", { checked: true, disabled: false })).toBeVisible();
});
