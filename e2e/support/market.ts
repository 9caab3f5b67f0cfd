import { expect, type Page } from "@playwright/test";

export const BUYER_POSTCODE = "50667";
export const POSTCODE_30_KM_AWAY = "53175";

const RADIUS_STEPS_KM = [10, 20, 30, 50, 75, 100, 150, 200, 300, 500, Infinity];
const THUMB_SIZE = 26;

export function getListingCard(page: Page, title: string) {
  return page.getByRole("button", { name: title });
}

export async function searchMarket(page: Page, query: string) {
  await page.getByRole("searchbox", { name: "Art, Morph oder Zubehör" }).fill(query);
}

/** Opens the filter sheet, taps `radiusKm` on the slider's track and applies it. */
export async function applyRadius(page: Page, radiusKm: number) {
  await page.getByRole("button", { name: "Filter", exact: true }).click();
  const slider = page.getByRole("slider", { name: "Umkreis" });
  // The first child is the gesture wrapper, which has no box.
  const track = slider.locator(":scope > div > div").first();
  const { width, height } = (await track.boundingBox())!;
  const ratio = RADIUS_STEPS_KM.indexOf(radiusKm) / (RADIUS_STEPS_KM.length - 1);
  await track.tap({
    position: { x: THUMB_SIZE / 2 + ratio * (width - THUMB_SIZE), y: height / 2 },
  });
  await expect(slider).toHaveText(`${radiusKm} km`);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Anzeige/ })
    .click();
  await expect(slider).toBeHidden();
}
