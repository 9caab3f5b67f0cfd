import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Purchase } from "@/api/generated";
import { ListingRow } from "@/components/listings/listing-row";
import { RatingOutcome } from "@/components/ratings/rating-outcome";
import { TransferRow } from "@/components/transfers/transfer-row";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { UserAvatar } from "@/components/users/user-avatar";
import { formatCalendarDate, formatDayAndMonth } from "@/utils/format-date";
import { getUserName } from "@/utils/user-name";

export function PurchaseCard({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { listing, seller, isSellerVisible } = purchase;
  const openListing = () =>
    router.navigate({ pathname: "/listings/[id]", params: { id: listing.id } });
  const openSeller = () => router.navigate({ pathname: "/users/[id]", params: { id: seller.id } });
  const openRatingSheet = () =>
    router.navigate({ pathname: "/sheets/rate-purchase", params: { listingId: listing.id } });

  return (
    <ListGroup>
      <ListingRow
        listing={listing}
        photoId={listing.coverPhotoId}
        subtitle={t("ratings.purchases.boughtOn", { date: formatCalendarDate(purchase.soldAt) })}
        onPress={isSellerVisible && listing.availability !== "deleted" ? openListing : undefined}
      />
      <ListRow
        leading={<UserAvatar user={seller} size={28} />}
        title={getUserName(seller)}
        titleVariant="body"
        subtitle={isSellerVisible ? undefined : t("sellers.notFound.title")}
        onPress={isSellerVisible ? openSeller : undefined}
      />
      {purchase.transfer && <TransferRow transfer={purchase.transfer} />}
      {purchase.canRate ? (
        <ListRow
          title={t("ratings.purchases.open")}
          subtitle={t("ratings.purchases.deadline", {
            date: formatDayAndMonth(purchase.ratingDeadline),
          })}
          accessory={
            <Button isCompact label={t("ratings.purchases.rate")} onPress={openRatingSheet} />
          }
        />
      ) : (
        <RatingOutcome rating={purchase.rating} />
      )}
    </ListGroup>
  );
}
