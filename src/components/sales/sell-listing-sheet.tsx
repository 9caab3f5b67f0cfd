import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/errors";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListingRowSkeleton } from "@/components/listings/listing-row-skeleton";
import { SaleConfirmation } from "@/components/sales/sale-confirmation";
import { SaleForm } from "@/components/sales/sale-form";
import { NotFoundState } from "@/components/ui/not-found-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton-list";

type SellListingSheetProps = { listingId: string; initialBuyerId?: string };

export function SellListingSheet({
  listingId,
  initialBuyerId,
}: SellListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const listingQuery = useQuery(getListingOptions({ path: { listing_id: listingId } }));
  const listing = isNotFoundError(listingQuery.error) ? undefined : listingQuery.data;

  if (listing?.isOwn && listing.status === "sold") return <SaleConfirmation listing={listing} />;
  if (listing?.ownerDetails?.actions.includes("sell")) {
    return <SaleForm listing={listing} initialBuyerId={initialBuyerId} />;
  }

  const unavailableState = (
    <NotFoundState title={t("sales.unavailable.title")} message={t("sales.unavailable.message")} />
  );
  return (
    <Sheet title={t("sales.title")}>
      {listing ? (
        unavailableState
      ) : (
        <QueryFallback
          query={listingQuery}
          skeleton={
            <>
              <ListingRowSkeleton />
              <SkeletonList rowCount={3} />
            </>
          }
          notFound={unavailableState}
        />
      )}
    </Sheet>
  );
}
