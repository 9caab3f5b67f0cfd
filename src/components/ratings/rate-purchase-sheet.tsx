import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPurchaseOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListingRow } from "@/components/listings/listing-row";
import { ListingRowSkeleton } from "@/components/listings/listing-row-skeleton";
import { RatingForm } from "@/components/ratings/rating-form";
import { RatingOutcome } from "@/components/ratings/rating-outcome";
import { ListGroup } from "@/components/ui/list-group";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { radii } from "@/constants/theme";

const SKELETON = (
  <>
    <ListingRowSkeleton />
    <Skeleton height={196} radius={radii.panel} />
    <Skeleton height={124} radius={radii.panel} />
  </>
);

export function RatePurchaseSheet({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const purchaseQuery = useQuery(getPurchaseOptions({ path: { listing_id: listingId } }));
  const purchase = purchaseQuery.data;

  if (purchase?.canRate) return <RatingForm purchase={purchase} />;

  return (
    <Sheet title={purchase?.rating ? t("ratings.own") : t("ratings.form.title")}>
      {purchase ? (
        <ListGroup>
          <ListingRow listing={purchase.listing} photoId={purchase.listing.coverPhotoId} />
          <RatingOutcome rating={purchase.rating} />
        </ListGroup>
      ) : (
        <QueryFallback query={purchaseQuery} skeleton={SKELETON} />
      )}
    </Sheet>
  );
}
