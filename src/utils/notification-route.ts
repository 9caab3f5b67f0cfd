import type { PushPayload } from "@/services/push";
import type { RouteTarget } from "@/state/pending-route";

import { isUuid } from "./uuid";

function requireIds(ids: unknown[], target: RouteTarget): RouteTarget | null {
  return ids.every(isUuid) ? target : null;
}

/** Returns the screen of a notification, or `null` if `value` is not a known, valid payload. */
export function getNotificationRoute(value: unknown): RouteTarget | null {
  if (typeof value !== "object" || value === null) return null;
  const payload = value as PushPayload;

  switch (payload.type) {
    case "chat":
      return requireIds([payload.conversationId], {
        tab: "/chats",
        screen: `/chats/${payload.conversationId}`,
      });
    case "rating_request":
      return requireIds([payload.listingId], {
        tab: "/",
        screen: `/sheets/rate-purchase?listingId=${payload.listingId}`,
      });
    case "rating_received":
      return requireIds([payload.sellerId], {
        tab: "/",
        screen: `/users/${payload.sellerId}?tab=ratings`,
      });
    case "transfer_offer":
      return requireIds([payload.transferId], {
        tab: "/animals",
        screen: `/transfers/${payload.transferId}`,
      });
    case "transfer_answer":
      return requireIds([payload.listingId], {
        tab: "/",
        screen: `/listings/${payload.listingId}/handover`,
      });
    case "proof_update":
      return requireIds([payload.proofId], {
        tab: "/animals",
        screen: `/proofs/${payload.proofId}`,
      });
    case "listing_paused":
    case "saved_search_match":
      return requireIds([payload.listingId], {
        tab: "/",
        screen: `/listings/${payload.listingId}`,
      });
    case "post_reply":
      return requireIds([payload.postId, payload.replyId], {
        tab: "/community",
        screen: `/community/posts/${payload.postId}?replyId=${payload.replyId}`,
      });
    case "photo_event_win":
      return requireIds([payload.eventId], {
        tab: "/community",
        screen: `/community/events/${payload.eventId}`,
      });
    case "hatch_reminder":
      return requireIds([payload.clutchId], {
        tab: "/animals?segment=breeding",
        screen: `/clutches/${payload.clutchId}`,
      });
    case "export_ready":
      return { tab: "/", screen: "/account/export" };
    case "subscription_ended":
      return { tab: "/", screen: "/account/subscription" };
    case "verification_decision":
      return { tab: "/", screen: "/account/verification" };
    case "report_receipt":
      return { tab: "/", screen: "/notifications" };
    case "report_outcome":
      return requireIds([payload.reportId], { tab: "/", screen: `/reports/${payload.reportId}` });
    case "measure":
      return requireIds([payload.measureId], {
        tab: "/",
        screen: `/measures/${payload.measureId}`,
      });
    case "feeding_reminder":
      return { tab: "/animals?segment=due" };
    default:
      payload satisfies never;
      return null;
  }
}
