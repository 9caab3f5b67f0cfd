import type { ChatConversation, ChatMessage } from "@/api/generated";

import { createAccount, createUserSummary } from "./account";
import { createListingCard } from "./listings";

export const CONVERSATION_ID = "conversation-1";
export const PARTNER_ID = "partner-1";

/** Creates a message that the signed-in user has received and read. */
export function createMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: PARTNER_ID,
    text: `Nachricht ${sequence}`,
    imageId: null,
    sentAt: "2027-01-05T13:00:00Z",
    readAt: "2027-01-05T13:01:00Z",
    isRemoved: false,
    safetyNote: null,
    ...overrides,
  };
}

/** Creates a conversation whose buyer is the signed-in user. */
export function createConversation(overrides: Partial<ChatConversation> = {}): ChatConversation {
  return {
    id: CONVERSATION_ID,
    buyerId: createAccount().id,
    listing: {
      ...createListingCard(),
      status: "active",
      isDeleted: false,
      isViewable: true,
      actions: [],
    },
    partner: createUserSummary({ id: PARTNER_ID, displayName: "Rheinland Regius" }),
    isPartnerOnVacation: false,
    restriction: null,
    lastMessage: createMessage(),
    unreadCount: 0,
    ...overrides,
  };
}
