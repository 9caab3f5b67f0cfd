import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListingContactBar } from "@/components/chat/listing-contact-bar";
import { FavoriteButton } from "@/components/favorites/favorite-button";
import { ListingActionBar } from "@/components/listings/listing-action-bar";
import {
  ListingDetailSkeleton,
  ListingSectionsSkeleton,
} from "@/components/listings/listing-detail-skeleton";
import { ListingHeadline } from "@/components/listings/listing-headline";
import { ListingSafetyActions } from "@/components/listings/listing-safety-actions";
import { ListingSections } from "@/components/listings/listing-sections";
import { PhotoHeaderLayout } from "@/components/listings/photo-header-layout";
import { ShareListingButton } from "@/components/listings/share-listing-button";
import { SimilarListings } from "@/components/listings/similar-listings";
import { UnavailableListing } from "@/components/listings/unavailable-listing";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useListingDetail } from "@/hooks/listings/use-listing-detail";
import { getListingIllustration, getListingTitle } from "@/utils/listing";

export function ListingDetailScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { listingQuery, listing, summary, photoIds } = useListingDetail(listingId);

  if (!summary && listingQuery.isLoading) return <ListingDetailSkeleton />;

  if (!summary) {
    return (
      <Screen>
        <ScreenHeader title={t("listings.detail.title")} />
        <ScrollContent>
          <QueryFallback
            query={listingQuery}
            skeleton={null}
            notFound={<UnavailableListing listingId={listingId} />}
          />
        </ScrollContent>
      </Screen>
    );
  }

  // A feed card is always an active listing.
  const isActive = !listing || listing.status === "active";

  return (
    <Screen edges={[]}>
      <PhotoHeaderLayout
        title={getListingTitle(summary)}
        mediaIds={photoIds}
        illustration={getListingIllustration(summary)}
        actions={
          isActive && (
            <>
              <ShareListingButton listing={summary} />
              {!listing?.isOwn && <FavoriteButton listingId={listingId} />}
            </>
          )
        }
        onRefresh={listingQuery.refetch}
      >
        <ListingHeadline listing={summary} />
        {listing ? (
          <ListingSections listing={listing} />
        ) : (
          <QueryFallback query={listingQuery} skeleton={<ListingSectionsSkeleton />} />
        )}
        {listing && !listing.isOwn && (
          <>
            <SimilarListings listing={listing} />
            <ListingSafetyActions listing={listing} />
          </>
        )}
      </PhotoHeaderLayout>
      {listing?.isOwn && <ListingActionBar listing={listing} />}
      {listing && !listing.isOwn && <ListingContactBar listing={listing} />}
    </Screen>
  );
}
