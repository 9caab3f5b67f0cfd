import type { TFunction } from "i18next";

import type { ListingDetail, OwnListing } from "@/api/generated";
import type { Tone } from "@/constants/theme";
import { formatCalendarDate, formatDayAndMonth, formatTime } from "@/utils/format-date";

type StatusBadge = { label: string; tone: Tone };

/** Returns what the seller needs to know about `listing` beyond its status. */
export function getStatusBadges(listing: OwnListing | ListingDetail, t: TFunction): StatusBadge[] {
  const { featuredUntil, soldAt } = listing;
  const pauseReason = listing.ownerDetails?.pauseReason;
  const badges: StatusBadge[] = [];

  if (listing.isFeatured && featuredUntil) {
    const expiry = { date: formatDayAndMonth(featuredUntil), time: formatTime(featuredUntil) };
    badges.push({ label: t("myListings.badges.featured", expiry), tone: "accent" });
  }
  if (listing.isReserved) {
    badges.push({ label: t("listings.reserved"), tone: "info" });
  }
  if (pauseReason === "vacation" || pauseReason === "quota") {
    badges.push({ label: t(`myListings.badges.${pauseReason}`), tone: "neutral" });
  }
  if (soldAt) {
    badges.push({
      label: t("myListings.badges.sold", { date: formatCalendarDate(soldAt) }),
      tone: "success",
    });
  }
  if (listing.status === "removed") {
    badges.push({ label: t("myListings.badges.removed"), tone: "danger" });
  }
  return badges;
}
