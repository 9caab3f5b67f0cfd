import type { ConversationListing } from "@/api/generated";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

type StatusBadge = { label: string; tone: Tone };

/** Returns `null` for a listing that is on offer. */
export function getListingStatusBadge(listing: ConversationListing): StatusBadge | null {
  if (listing.status === "sold") return { label: i18n.t("chat.listing.sold"), tone: "success" };
  if (listing.isDeleted || listing.status === "removed") {
    return { label: i18n.t("chat.listing.deleted"), tone: "neutral" };
  }
  if (listing.status === "paused") return { label: i18n.t("chat.listing.paused"), tone: "neutral" };
  if (listing.isReserved) return { label: i18n.t("listings.reserved"), tone: "info" };
  return null;
}
