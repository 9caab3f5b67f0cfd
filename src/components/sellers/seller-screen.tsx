import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingCard as ListingCardData, SellerProfile, SellerRating } from "@/api/generated";
import { ListingCard } from "@/components/listings/listing-card";
import { RatingCard } from "@/components/ratings/rating-card";
import { RatingDistribution } from "@/components/ratings/rating-distribution";
import { SellerMenuButton } from "@/components/sellers/seller-menu-button";
import { SellerOverview } from "@/components/sellers/seller-overview";
import { SellerSkeleton } from "@/components/sellers/seller-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { NotFoundState } from "@/components/ui/not-found-state";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSellerPage, type SellerTab } from "@/hooks/sellers/use-seller-page";
import { useAccount } from "@/hooks/use-account";
import { formatDecimal } from "@/utils/format-number";

export function SellerScreen({
  userId,
  initialTab,
}: {
  userId: string;
  initialTab: SellerTab;
}): ReactElement {
  const { t } = useTranslation();
  const isOwnPage = useAccount().id === userId;
  const { tab, setTab, profileQuery, listingsQuery, ratingsQuery } = useSellerPage(
    userId,
    initialTab,
  );

  const createTabOption = (value: SellerTab, count: number) => ({
    value,
    label: `${t(`sellers.tabs.${value}`)} · ${formatDecimal(count)}`,
  });
  const renderHeader = (seller: SellerProfile) => (
    <>
      <SellerOverview seller={seller} />
      <SegmentedControl
        options={[
          createTabOption("listings", seller.activeListingCount),
          createTabOption("ratings", seller.ratingCount),
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === "ratings" && <RatingDistribution seller={seller} />}
    </>
  );
  const emptyState = (
    <EmptyState
      isCompact
      illustration={tab === "listings" ? "terrarium" : "egg"}
      title={t(`sellers.empty.${tab}.title`)}
      message={t(`sellers.empty.${tab}.message`)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={isOwnPage ? t("sellers.ownTitle") : t("sellers.title")}
        actions={profileQuery.data && !isOwnPage && <SellerMenuButton seller={profileQuery.data} />}
      />
      <QueryView
        query={profileQuery}
        skeleton={<SellerSkeleton />}
        notFound={
          <NotFoundState
            title={t("sellers.notFound.title")}
            message={t("sellers.notFound.message")}
          />
        }
      >
        {(seller) => (
          // One list serves both tabs, so that switching keeps the scroll position.
          <PagedList<ListingCardData | SellerRating>
            query={tab === "listings" ? listingsQuery : ratingsQuery}
            columnCount={tab === "listings" ? 2 : 1}
            header={renderHeader(seller)}
            emptyState={emptyState}
            onRefresh={profileQuery.refetch}
            renderItem={(item) =>
              "stars" in item ? <RatingCard rating={item} /> : <ListingCard listing={item} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
