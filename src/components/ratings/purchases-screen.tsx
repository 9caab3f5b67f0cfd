import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listPurchasesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { ListingRowSkeleton } from "@/components/listings/listing-row-skeleton";
import { PurchaseCard } from "@/components/ratings/purchase-card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { createBrowseAction } from "@/hooks/market/browse-action";

export function PurchasesScreen(): ReactElement {
  const { t } = useTranslation();
  // Sellers add purchases at any time, so a cached list is never current.
  const query = useInfiniteQuery({
    ...listPurchasesInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
  });

  return (
    <Screen>
      <ScreenHeader title={t("ratings.purchases.title")} />
      <PagedList
        query={query}
        getItemKey={(purchase) => purchase.listing.id}
        renderItem={(purchase) => <PurchaseCard purchase={purchase} />}
        skeleton={<ListingRowSkeleton cardCount={2} footerRowCount={2} />}
        emptyState={
          <EmptyState
            illustration="terrarium"
            title={t("ratings.purchases.empty.title")}
            message={t("ratings.purchases.empty.message")}
            action={createBrowseAction(t)}
          />
        }
      />
    </Screen>
  );
}
