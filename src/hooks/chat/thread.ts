import { router } from "expo-router";

import type {
  ChatConversation,
  ChatMessage,
  ConversationListing,
  ListingAvailability,
  ListingDetail,
} from "@/api/generated";

/** The route's `id` for a listing's conversation whose id is unknown or does not exist yet. */
export const NEW_CONVERSATION_ID = "new";

/** A conversation, or what a buyer sees of it before the first message has reached the server. */
export type Thread = Omit<ChatConversation, "id" | "lastMessage"> & {
  id: string | null;
  lastMessage: ChatMessage | null;
};

/** Identifies a thread both before and after the server has created its conversation. */
export function getThreadKey({ listing, buyerId }: Thread): string {
  return `${listing.id}:${buyerId}`;
}

export function createNewThread(listing: ListingDetail, buyerId: string): Thread {
  return {
    id: null,
    buyerId,
    listing: {
      ...listing,
      coverPhotoId: listing.photoIds[0] ?? null,
      isDeleted: false,
      isViewable: true,
      actions: [],
    },
    partner: listing.seller,
    isPartnerOnVacation: false,
    restriction: null,
    lastMessage: null,
    unreadCount: 0,
  };
}

export function openListingThread(listingId: string): void {
  router.navigate({ pathname: "/chats/[id]", params: { id: NEW_CONVERSATION_ID, listingId } });
}

export function getListingAvailability({
  status,
  isDeleted,
}: ConversationListing): ListingAvailability {
  if (status === "sold") return "sold";
  if (isDeleted || status === "removed") return "deleted";
  return status === "paused" ? "paused" : "available";
}
