import type { Page } from "@playwright/test";

/** Picks `pngImage` from the gallery. `page` must show the scanner at `/scan`. */
export async function scanImage(page: Page, pngImage: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Aus Galerie wählen" }).click();
  await (await fileChooser).setFiles({ name: "code.png", mimeType: "image/png", buffer: pngImage });
}
