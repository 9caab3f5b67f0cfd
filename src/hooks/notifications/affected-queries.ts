import type { NotificationPayload } from "@/api/generated";
import { invalidateOperations, queryClient } from "@/api/query-client";
import { refreshEventQueries, refreshPostQueries } from "@/hooks/community/community-cache";
import { refreshAfterModeration } from "@/hooks/moderation/moderation-cache";
import { refreshListingQueries } from "@/hooks/my-listings/listing-cache";
import { refreshTransferQueries } from "@/hooks/transfers/transfer-cache";

/** Refetches the queries that the event behind a notification has changed. */
export function refreshAffectedQueries(payload: NotificationPayload): void {
  switch (payload.type) {
    case "chat":
      void invalidateOperations("getListingStatistics", "listOwnListings");
      break;
    case "rating_request":
      void refreshListingQueries();
      void invalidateOperations("listPurchases", "getPurchase", "listFavorites");
      break;
    case "rating_received":
      void invalidateOperations("getAccount", "getSellerProfile", "listSellerRatings");
      break;
    case "transfer_offer":
    case "transfer_answer":
    case "proof_update":
      void refreshTransferQueries();
      break;
    case "post_reply":
      void refreshPostQueries();
      break;
    case "photo_event_win":
      void refreshEventQueries();
      break;
    case "export_ready":
      void invalidateOperations("getAccountExport");
      break;
    case "verification_decision":
      void invalidateOperations("getAccount", "getOwnVerification");
      break;
    case "subscription_ended":
      // The tier decides limits, permitted actions and badges in most responses.
      void queryClient.invalidateQueries();
      break;
    case "listing_paused":
    case "measure":
    case "report_outcome":
      refreshAfterModeration();
      break;
    case "hatch_reminder":
    case "report_receipt":
    case "saved_search_match":
      break;
    default:
      payload satisfies never;
  }
}
