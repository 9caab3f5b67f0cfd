import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail, OwnListing } from "@/api/generated";
import type { ListingBadge } from "@/components/listings/listing-badge";
import { ListingRow } from "@/components/listings/listing-row";
import { formatCalendarDate, formatShortDayAndMonth } from "@/utils/format-date";
import { getListingTitle } from "@/utils/listing";

/** Returns what the seller needs to know about `listing` beyond its status. */
function getSellerBadges(listing: OwnListing | ListingDetail, t: TFunction): ListingBadge[] {
  const { featuredUntil, soldAt } = listing;
  const pauseReason = listing.ownerDetails?.pauseReason;
  const badges: ListingBadge[] = [];

  if (listing.isReserved) {
    badges.push({ label: t("listings.reserved"), tone: "info" });
  }
  if (listing.isFeatured && featuredUntil) {
    const date = formatShortDayAndMonth(featuredUntil);
    badges.push({ label: t("myListings.badges.featured", { date }), tone: "accent" });
  }
  if (pauseReason === "vacation" || pauseReason === "quota") {
    badges.push({ label: t(`myListings.badges.${pauseReason}`), tone: "neutral" });
  }
  if (soldAt) {
    const date = formatCalendarDate(soldAt);
    badges.push({ label: t("myListings.badges.sold", { date }), tone: "success" });
  }
  if (listing.status === "removed") {
    badges.push({ label: t("listings.statuses.removed"), tone: "danger" });
  }
  return badges;
}

type OwnListingRowProps = { listing: OwnListing | ListingDetail; onPress: () => void };

export function OwnListingRow({ listing, onPress }: OwnListingRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListingRow
      listing={{ ...listing, title: getListingTitle(listing) }}
      photoId={listing.photoIds[0]}
      badges={getSellerBadges(listing, t)}
      onPress={onPress}
    />
  );
}
