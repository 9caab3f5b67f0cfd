import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import { uploadMedia, type UploadPurpose } from "@/api/generated";

import type { TestUser } from "./users";

export const PHOTO_PATH = path.join(__dirname, "../../dev/pictures/snake-1.webp");

/** Picks a photo from the gallery, zooms in on the crop screen and confirms it. */
export async function pickAndCropPhoto(page: Page, buttonName = "Fotos hinzufügen") {
  await page.getByRole("button", { name: buttonName }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Aus Galerie wählen" }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole("button", { name: "Vergrößern" }).click();
  await page.getByRole("button", { name: "Übernehmen" }).click();
}

/** Uploads a photo through the API and returns its media id. */
export async function uploadPhoto({ client }: TestUser, purpose: UploadPurpose) {
  const file = new File([await readFile(PHOTO_PATH)], "photo.webp", { type: "image/webp" });
  const { data } = await uploadMedia({ client, body: { file, purpose, clientId: randomUUID() } });
  return data.id;
}
