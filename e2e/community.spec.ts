import { createTestChannel, publishPost, publishReplies } from "./support/community";
import { expect, test } from "./support/fixtures";
import { pickAndCropPhoto } from "./support/photos";
import { registerUser } from "./support/users";

test("a keeper finds a channel and posts with photos", async ({ openApp }) => {
  const channel = await createTestChannel();
  const page = await openApp(await registerUser(), "/community");

  await page.getByRole("button", { name: "Kanäle durchsuchen" }).click();
  await page.getByRole("searchbox", { name: "Tierart oder Thema" }).fill(channel.germanName);
  await page.getByRole("button", { name: channel.germanName }).click();
  await expect(page.getByText("Noch keine Beiträge")).toBeVisible();
  await page.getByRole("button", { name: "Beitrag schreiben" }).click();
  await page.getByRole("textbox", { name: "Dein Text" }).fill("Das erste Wachtelei ist drin!");
  await pickAndCropPhoto(page);
  await pickAndCropPhoto(page);
  await expect(page.getByText("2 / 4")).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  const post = page.getByRole("article");
  await expect(post).toContainText("Das erste Wachtelei ist drin!");
  await expect(post.getByRole("button", { name: /^Foto \d von 2/ })).toHaveCount(2);
});

test("a reply's notification opens that reply on a later page", async ({ openApp }) => {
  const [author, replier, channel] = await Promise.all([
    registerUser(),
    registerUser(),
    createTestChannel(),
  ]);
  const post = await publishPost(author, channel.id, "Futterpause seit Oktober, normal?");
  await publishReplies(author, post.id, 35);

  const replierPage = await openApp(replier, `/community/posts/${post.id}`);
  await replierPage.getByRole("textbox", { name: "Antwort schreiben" }).fill("Im Winter typisch.");
  await replierPage.getByRole("button", { name: "Antwort senden" }).click();
  await expect(
    replierPage.getByRole("article", { name: "Hervorgehobene Antwort" }),
  ).toBeInViewport();
  await publishReplies(author, post.id, 10);

  const authorPage = await openApp(author, "/notifications");
  await authorPage.getByRole("button", { name: /hat dir geantwortet/ }).click();

  const reply = authorPage.getByRole("article", { name: "Hervorgehobene Antwort" });
  await expect(reply).toContainText("Im Winter typisch.");
  await expect(reply).toBeInViewport({ ratio: 1 });
});

test("a post written far down the channel comes into view", async ({ openApp }) => {
  const [author, channel] = await Promise.all([registerUser(), createTestChannel()]);
  for (let index = 0; index < 8; index += 1)
    await publishPost(author, channel.id, `Frage ${index}`);
  const page = await openApp(await registerUser(), `/community/channels/${channel.id}`);
  await page.getByText("Frage 7").hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText("Frage 0")).toBeInViewport();

  await page.getByRole("button", { name: "Beitrag schreiben" }).click();
  await page.getByRole("textbox", { name: "Dein Text" }).fill("Meine Frage");
  await page.getByRole("button", { name: "Veröffentlichen" }).click();

  await expect(page.getByRole("article").getByText("Meine Frage")).toBeInViewport();
});

test("replying from the channel focuses the input", async ({ openApp }) => {
  const [author, channel] = await Promise.all([registerUser(), createTestChannel()]);
  await publishPost(author, channel.id, "Welche Eier passen?");
  const page = await openApp(author, `/community/channels/${channel.id}`);

  await page.getByRole("button", { name: "Antworten" }).click();

  await expect(page.getByRole("textbox", { name: "Antwort schreiben" })).toBeFocused();
});
