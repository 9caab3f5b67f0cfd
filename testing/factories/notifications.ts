import type { NotificationItem } from "@/api/generated";

import { createUserSummary } from "./account";

export const CONVERSATION_ID = "0b1f6c1e-5d0a-4c57-9f0e-2f4a8a3c7d11";

export function createNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: "7c9e6679-7425-40de-944b-e07fc1f90ae7",
    payload: { type: "chat", conversationId: CONVERSATION_ID },
    actor: createUserSummary(),
    excerpt: "Noch verfügbar?",
    createdAt: "2027-01-05T10:00:00Z",
    readAt: null,
    ...overrides,
  };
}
