import type { Page } from "@playwright/test";

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Nachricht" });
}

/** Matches a bubble by its label, such as "Du: Hallo, 14:02, gelesen". */
export function getMessage(page: Page, label: string | RegExp) {
  return page.getByLabel("Nachrichten", { exact: true }).getByRole("button", { name: label });
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Senden", exact: true }).click();
}
