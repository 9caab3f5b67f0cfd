import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { io } from "socket.io-client";

import { API_URL } from "./environment";
import type { TestUser } from "./users";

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

/** Sends a message about a listing without opening the app. */
export async function sendInquiry(buyer: TestUser, listingId: string, text: string) {
  const socket = io(API_URL, {
    transports: ["websocket"],
    forceNew: true,
    auth: { token: buyer.accessToken },
  });
  await socket.emitWithAck("message:send", { clientId: randomUUID(), listingId, text });
  socket.disconnect();
}
