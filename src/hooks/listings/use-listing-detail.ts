import { useValue } from "@legendapp/state/react";
import { useQuery, type InfiniteData, type UseQueryResult } from "@tanstack/react-query";

import { isNotFoundError } from "@/api/errors";
import type { ListingCard, ListingDetail, PageListingCard } from "@/api/generated";
import {
  getListingOptions,
  listListingsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { flattenPages } from "@/api/pagination";
import { queryClient } from "@/api/query-client";
import { marketFilters$ } from "@/state/market-filters";

/** Searches only mounted lists, because older ones can hold a distance from another postcode. */
function findCachedCard(listingId: string): ListingCard | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PageListingCard>>({
      queryKey: listListingsInfiniteQueryKey(),
      type: "active",
    })
    .flatMap(([, data]) => flattenPages(data))
    .find((card) => card.id === listingId);
}

type ListingDetailResult = {
  listingQuery: UseQueryResult<ListingDetail>;
  listing: ListingDetail | undefined;
  summary: ListingCard | ListingDetail | undefined;
  photoIds: string[];
};

export function useListingDetail(listingId: string): ListingDetailResult {
  // The distance starts at the same postcode as in the feed.
  const postcode = useValue(marketFilters$.postcode);
  const listingQuery = useQuery(
    getListingOptions({
      path: { listing_id: listingId },
      query: postcode ? { postcode } : undefined,
    }),
  );
  const card = findCachedCard(listingId);
  const coverPhotoIds = card?.coverPhotoId ? [card.coverPhotoId] : [];
  const listing = listingQuery.data;

  return {
    listingQuery,
    listing,
    /** The listing, or its card from the feed until it has loaded. */
    summary: isNotFoundError(listingQuery.error) ? undefined : (listing ?? card),
    photoIds: listing?.photoIds ?? coverPhotoIds,
  };
}
