import type { Page } from "@playwright/test";

import { getComposer, getMessage, sendMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { pickAndCropPhoto } from "./support/photos";
import { registerUser } from "./support/users";

test.describe("a quick inquiry", () => {
  let buyerName: string;
  let buyerPage: Page;
  let sellerPage: Page;

  test.beforeEach(async ({ openApp }) => {
    const [buyer, seller] = await Promise.all([registerUser(), registerUser()]);
    const listing = await publishListing(seller);
    buyerName = buyer.user.displayName;
    sellerPage = await openApp(seller, "/chats");
    buyerPage = await openApp(buyer, `/listings/${listing.id}`);
    await expect(sellerPage.getByText("Noch keine Chats")).toBeVisible();
    await buyerPage.getByRole("button", { name: "Noch verfügbar?" }).click();
  });

  test("appears live in the seller's inbox", async () => {
    const thread = sellerPage.getByRole("button", { name: /Noch verfügbar\?.*1 ungelesen/ });

    await expect(thread).toBeVisible();
  });

  test("is read through its push message", async () => {
    await sellerPage.getByTestId("push-banner").click();

    await expect(getMessage(sellerPage, `${buyerName}: Noch verfügbar?`)).toBeVisible();
    await expect(getMessage(buyerPage, /Noch verfügbar\?.*gelesen/)).toBeVisible();
  });

  test("gets a safety note if the reply asks for prepayment", async () => {
    await sellerPage.getByRole("button", { name: /Noch verfügbar\?.*1 ungelesen/ }).click();

    await sendMessage(sellerPage, "Nur gegen Vorkasse.");

    await expect(buyerPage.getByText("Vorsicht bei Vorkasse")).toBeVisible();
  });
});

test("a block hides the seller's listings and stops their messages", async ({ openApp }) => {
  const [buyer, seller] = await Promise.all([registerUser(), registerUser()]);
  const listing = await publishListing(seller);
  const sellerPage = await openApp(seller, "/chats");
  const buyerPage = await openApp(buyer);
  await buyerPage.getByPlaceholder("Art, Morph oder Zubehör").fill(listing.title);
  await buyerPage.getByText(listing.title, { exact: true }).click();
  await buyerPage.getByRole("button", { name: "Nachricht schreiben" }).click();
  await sendMessage(buyerPage, "Frisst sie Frostfutter?");
  await sellerPage.getByRole("button", { name: /Frostfutter.*1 ungelesen/ }).click();
  await sendMessage(sellerPage, "Nur gegen Vorkasse.");
  await expect(getMessage(buyerPage, "Nur gegen Vorkasse.")).toBeVisible();

  await buyerPage.getByRole("button", { name: "Weitere Aktionen" }).click();
  await buyerPage.getByRole("button", { name: "Blockieren", exact: true }).click();
  await expect(buyerPage.getByText(`${seller.user.displayName} blockieren?`)).toBeVisible();
  await buyerPage.getByRole("button", { name: "Blockieren", exact: true }).click();

  await expect(getComposer(sellerPage)).not.toBeEditable();
  await buyerPage.getByRole("button", { name: "Zurück", exact: true }).click();
  await expect(getComposer(buyerPage)).toBeHidden();
  await buyerPage.goBack();
  await expect(buyerPage.getByText("Keine Anzeigen gefunden")).toBeVisible();
});

test("messages written offline survive a restart and arrive once, in order", async ({
  openApp,
}) => {
  const [buyer, seller] = await Promise.all([registerUser(), registerUser()]);
  const listing = await publishListing(seller);
  const sellerPage = await openApp(seller, "/chats");
  const buyerPage = await openApp(buyer, `/listings/${listing.id}`);
  const inquiryChip = buyerPage.getByRole("button", { name: "Noch verfügbar?" });
  await expect(inquiryChip).toBeVisible();

  await buyerPage.context().setOffline(true);
  await inquiryChip.click();
  await pickAndCropPhoto(buyerPage, "Foto senden");
  await expect(getMessage(buyerPage, "Du: Foto")).toBeVisible();
  await sendMessage(buyerPage, "Das ist mein Terrarium.");
  await expect(getMessage(buyerPage, "wird gesendet")).toHaveCount(3);
  await buyerPage.goto("about:blank");
  await buyerPage.context().setOffline(false);
  await buyerPage.goto("/");

  await sellerPage.getByRole("button", { name: /Terrarium.*3 ungelesen/ }).click();
  const expectedTexts = [/Das ist mein Terrarium\./, /^\d\d:\d\d$/, /Noch verfügbar\?/];
  await expect(getMessage(sellerPage, buyer.user.displayName)).toHaveText(expectedTexts);
});
