import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingStatus } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { ListingRowSkeleton } from "@/components/listings/listing-row-skeleton";
import { Columns } from "@/components/ui/columns";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, sizes, spacing } from "@/constants/theme";
import { useListingActions } from "@/hooks/my-listings/use-listing-actions";
import { useMyListings } from "@/hooks/my-listings/use-my-listings";

import { OwnListingCard } from "./own-listing-card";
import { SellerSummary } from "./seller-summary";
import { StatusTabs } from "./status-tabs";

const EMPTY_ILLUSTRATIONS: Record<ListingStatus, IllustrationName> = {
  active: "gecko",
  paused: "tortoise",
  draft: "egg",
  sold: "terrarium",
  removed: "sun",
};

const CARDS_SKELETON = <ListingRowSkeleton cardCount={3} footerRowCount={1} />;

const SCREEN_SKELETON = (
  <ScrollContent gap={spacing.md}>
    <Columns>
      <Skeleton height={110} radius={radii.panel} />
      <Skeleton height={110} radius={radii.panel} />
    </Columns>
    <Skeleton height={65} radius={radii.panel} />
    <Skeleton width="80%" height={sizes.touchTarget} radius={radii.pill} />
    {CARDS_SKELETON}
  </ScrollContent>
);

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, setStatus, summaryQuery, listingsQuery } = useMyListings();
  const actions = useListingActions();
  const emptyReason = status === "active" && summaryQuery.data?.vacation ? "vacation" : status;

  return (
    <Screen>
      <ScreenHeader title={t("myListings.title")} />
      <QueryView query={summaryQuery} skeleton={SCREEN_SKELETON}>
        {(summary) => (
          <PagedList
            query={listingsQuery}
            hasFloatingButton
            onRefresh={summaryQuery.refetch}
            header={
              <>
                <SellerSummary summary={summary} />
                <StatusTabs counts={summary.counts} value={status} onChange={setStatus} />
              </>
            }
            renderItem={(listing) => (
              <OwnListingCard listing={listing} summary={summary} actions={actions} />
            )}
            skeleton={CARDS_SKELETON}
            emptyState={
              <EmptyState
                isCompact
                illustration={EMPTY_ILLUSTRATIONS[status]}
                title={t(`myListings.empty.${emptyReason}.title`)}
                message={t(`myListings.empty.${emptyReason}.message`)}
              />
            }
          />
        )}
      </QueryView>
      {!summaryQuery.isLoadingError && (
        <FloatingActionButton
          label={t("market.createListing")}
          onPress={() => router.navigate("/listings/new")}
        />
      )}
    </Screen>
  );
}
