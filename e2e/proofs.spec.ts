import { confirmAdult, listOwnListings } from "@/api/generated";

import { createAnimal } from "./support/animals";
import {
  BREEDING_PATH,
  createBreeder,
  createHatchlingProfiles,
  publishFirstHatchling,
  recordClutch,
  recordHatch,
  recordMating,
} from "./support/breeding";
import { expect, test } from "./support/fixtures";
import { renderSharedPdf, submitProofForm } from "./support/proofs";
import { scanImage } from "./support/scanner";
import { registerUser } from "./support/users";

test("the QR code on a proof's PDF scans as valid, and as revoked after the revocation", async ({
  openApp,
}) => {
  const [seller, verifier] = await Promise.all([registerUser(), registerUser()]);
  const animal = await createAnimal(seller, { origin: "own_breeding" });
  const sellerPage = await openApp(seller, `/animals/${animal.id}`);
  await sellerPage.getByRole("button", { name: "Weitere Aktionen" }).click();
  await sellerPage.getByRole("button", { name: "Herkunftsnachweis ausstellen" }).click();
  await submitProofForm(sellerPage);
  const pdfImage = await renderSharedPdf(sellerPage);

  const verifierPage = await openApp(verifier, "/scan");
  await scanImage(verifierPage, pdfImage);
  await expect(verifierPage.getByRole("heading", { name: "Gültig" })).toBeVisible();

  await sellerPage.getByRole("button", { name: "Weitere Aktionen" }).click();
  await sellerPage.getByRole("button", { name: "Widerrufen" }).click();
  await sellerPage.getByRole("button", { name: "Endgültig widerrufen" }).click();
  await expect(sellerPage.getByText("Gültig", { exact: true })).toHaveCount(0);

  await verifierPage.goto("/scan");
  await scanImage(verifierPage, pdfImage);
  await expect(verifierPage.getByRole("heading", { name: "Widerrufen" })).toBeVisible();
});

test("a mating leads to the buyer's profile, with pedigree and proof", async ({ openApp }) => {
  test.slow();
  const [{ breeder }, buyer] = await Promise.all([createBreeder(), registerUser()]);
  await confirmAdult({ client: breeder.client });
  const sellerPage = await openApp(breeder, BREEDING_PATH);
  await recordMating(sellerPage);
  await recordClutch(sellerPage);
  await recordHatch(sellerPage, 2);
  await createHatchlingProfiles(sellerPage);
  await publishFirstHatchling(sellerPage, "240");
  await sellerPage.getByRole("button", { name: "Anzeige ansehen" }).click();

  const { data: listings } = await listOwnListings({ client: breeder.client });
  const buyerPage = await openApp(buyer, `/listings/${listings.items[0]?.id}`);
  await buyerPage.getByRole("button", { name: "Noch verfügbar?" }).click();

  await sellerPage.getByText(`Nachricht von ${buyer.user.displayName}`).click();
  await sellerPage.getByRole("button", { name: "Weitere Aktionen" }).click();
  await sellerPage.getByRole("button", { name: "Als verkauft markieren" }).click();
  await sellerPage.getByRole("button", { name: "Verkauf bestätigen" }).click();
  await sellerPage.getByRole("button", { name: "Weiter zur Übergabe" }).click();
  await sellerPage.getByRole("button", { name: "Nachweis ausstellen" }).click();
  await submitProofForm(sellerPage);
  await sellerPage.getByRole("button", { name: "Zurück" }).click();
  await sellerPage.getByRole("button", { name: "Profil anbieten" }).click();

  await buyerPage.getByText("übergibt dir ein Tierprofil").click();
  await buyerPage.getByRole("button", { name: "Übernehmen", exact: true }).click();
  await expect(sellerPage.getByText("Übernommen", { exact: true })).toBeVisible();
  await buyerPage.getByRole("button", { name: "Zum Tierprofil" }).click();
  await expect(buyerPage.getByRole("button", { name: /KP-26-01.*HN-.*Gültig/ })).toBeVisible();
  await buyerPage.getByRole("tab", { name: "Stammbaum" }).click();
  await expect(
    buyerPage.getByLabel(/von KP-26-01: (Balu|Nala)/).filter({ visible: true }),
  ).toHaveCount(2);
});
