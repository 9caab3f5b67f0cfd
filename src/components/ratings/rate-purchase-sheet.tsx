import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPurchaseOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListingRow } from "@/components/listings/listing-row";
import { RatingForm } from "@/components/ratings/rating-form";
import { RatingOutcome } from "@/components/ratings/rating-outcome";
import { ListGroup } from "@/components/ui/list-group";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonForm } from "@/components/ui/skeleton-form";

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
        <QueryFallback query={purchaseQuery} skeleton={<SkeletonForm />} />
      )}
    </Sheet>
  );
}
