import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { registerUser } from "./support/users";

test("a failed submit scrolls to the first invalid field, even a picker", async ({ openApp }) => {
  const page = await openApp(await registerUser(), "/listings/new");
  await page.getByLabel("Titel").fill("Eigene Nachzucht");
  await page.getByLabel("Beschreibung").fill("Frisst zuverlässig.");
  const speciesField = page.getByRole("button", { name: /^Art,/ });
  await expect(speciesField).not.toBeInViewport();

  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  await expect(speciesField).toBeInViewport();
});

test("a failed submit scrolls to a field that the server refused", async ({ openApp }) => {
  const seller = await registerUser();
  const listing = await publishListing(seller);
  const page = await openApp(seller, `/listings/${listing.id}/edit`);
  await page.getByLabel("Postleitzahl").fill("00000");
  await page.getByLabel("Titel").click();

  await page.getByRole("button", { name: "Speichern" }).click();

  await expect(page.getByText("Diese Postleitzahl kennen wir nicht.")).toBeInViewport();
});
