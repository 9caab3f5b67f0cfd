import { useValue } from "@legendapp/state/react";
import type { FlashListRef } from "@shopify/flash-list";
import { hashKey, useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import { useEffect, useRef, type RefObject } from "react";

import type { ListingCard, ListingCount, PageListingCard } from "@/api/generated";
import { listListingsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { useListingCount } from "@/hooks/market/use-listing-count";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { marketFilters$ } from "@/state/market-filters";
import { getActiveFilterChips } from "@/utils/listing-filter-chips";
import {
  buildFilterParameters,
  hasSearchCriteria,
  type ListingFilters,
} from "@/utils/listing-filters";

function isFeedEmpty(feed: InfiniteData<PageListingCard> | undefined): boolean {
  return feed?.pages[0]?.items.length === 0;
}

type MarketFeedResult = {
  filters: ListingFilters;
  feedQuery: PagedQuery<PageListingCard>;
  resultCount: ListingCount | undefined;
  listRef: RefObject<FlashListRef<ListingCard> | null>;
  hasActiveFilters: boolean;
  isEmpty: boolean;
};

export function useMarketFeed(): MarketFeedResult {
  const filters = useValue(marketFilters$);
  const debouncedQuery = useDebouncedValue(filters.query);
  // Only typing is debounced: clearing the search applies at once.
  const appliedFilters = { ...filters, query: filters.query === "" ? "" : debouncedQuery };
  const resultCount = useListingCount(appliedFilters, hasSearchCriteria(appliedFilters));

  const feedOptions = listListingsInfiniteOptions({
    query: { ...buildFilterParameters(appliedFilters), sort: filters.sort },
  });
  const feedQuery = useInfiniteQuery({
    ...feedOptions,
    ...cursorPagination,
    // The previous cards stay while other filters load. An empty result yields to the skeleton.
    placeholderData: (previousFeed) => (isFeedEmpty(previousFeed) ? undefined : previousFeed),
  });

  const listRef = useRef<FlashListRef<ListingCard>>(null);
  const queryHash = hashKey(feedOptions.queryKey);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryHash]);

  return {
    filters,
    feedQuery,
    resultCount,
    listRef,
    hasActiveFilters: filters.radiusKm !== null || getActiveFilterChips(filters).length > 0,
    isEmpty: isFeedEmpty(feedQuery.data),
  };
}
