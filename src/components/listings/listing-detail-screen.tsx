import { useTranslation } from "react-i18next";

import { ListingActionBar } from "@/components/listings/listing-action-bar";
import { ListingDetailSkeleton } from "@/components/listings/listing-detail-skeleton";
import { ListingHeadline } from "@/components/listings/listing-headline";
import { ListingSections } from "@/components/listings/listing-sections";
import { PhotoHeaderLayout } from "@/components/listings/photo-header-layout";
import { NotFoundState } from "@/components/ui/not-found-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useListingDetail } from "@/hooks/listings/use-listing-detail";
import { getListingIllustration, getListingTitle } from "@/utils/listing";

export function ListingDetailScreen({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const { listingQuery, listing, summary, photoIds } = useListingDetail(listingId);

  if (!summary) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollContent>
          <QueryFallback
            query={listingQuery}
            skeleton={<ListingDetailSkeleton hasHeadline />}
            notFound={
              <NotFoundState
                title={t("listings.detail.notFound.title")}
                message={t("listings.detail.notFound.message")}
              />
            }
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen edges={[]}>
      <PhotoHeaderLayout
        title={getListingTitle(summary)}
        mediaIds={photoIds}
        illustration={getListingIllustration(summary)}
        onRefresh={listingQuery.refetch}
      >
        <ListingHeadline listing={summary} />
        {listing ? (
          <ListingSections listing={listing} />
        ) : (
          <QueryFallback query={listingQuery} skeleton={<ListingDetailSkeleton />} />
        )}
      </PhotoHeaderLayout>
      {listing && <ListingActionBar listing={listing} />}
    </Screen>
  );
}
