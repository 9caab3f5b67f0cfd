import { createTestChannel, createTestEvent } from "./support/community";
import { expect, test } from "./support/fixtures";
import { pickAndCropPhoto } from "./support/photos";
import { registerUser, signInDemoUser } from "./support/users";

test("a submitted photo wins and becomes the channel's cover", async ({ openApp }) => {
  const [keeper, channel] = await Promise.all([registerUser(), createTestChannel()]);
  const event = await createTestEvent(channel.id);

  const page = await openApp(keeper, `/community/channels/${channel.id}`);
  await page.getByRole("button", { name: event.theme }).click();
  await page.getByRole("button", { name: "Foto einreichen" }).click();
  const upload = page.waitForResponse("**/media");
  await pickAndCropPhoto(page, "Foto hinzufügen");
  await upload;
  await page.getByRole("checkbox", { name: /stimme der Nutzung zu/ }).click();
  await page.getByRole("button", { name: "Teilnehmen" }).click();
  await expect(page.getByText(/^Du bist dabei/)).toBeVisible();

  const moderator = await signInDemoUser("moderator");
  const moderatorPage = await openApp(moderator, `/moderation/photo-events/${event.id}`);
  await moderatorPage.getByRole("button", { name: "Auswählen" }).click();
  await moderatorPage.getByRole("button", { name: "Zum Siegerfoto machen" }).click();
  await expect(moderatorPage.getByText("Entschieden")).toBeVisible();
  await moderatorPage.getByRole("button", { name: channel.germanName }).click();

  await expect(moderatorPage.getByText(`Foto: ${keeper.user.displayName}`)).toBeVisible();
});
