import { useValue } from "@legendapp/state/react";
import { useInfiniteQuery } from "@tanstack/react-query";

import type { ListingCard, ListListingsData } from "@/api/generated";
import { listListingsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { marketFilters$ } from "@/state/market-filters";
import type { ListingSummary } from "@/utils/listing";

const PAGE_SIZE = 8;

function useFirstPage(filters: ListListingsData["query"] | null): ListingCard[] | undefined {
  const postcode = useValue(marketFilters$.postcode) ?? undefined;
  const { data } = useInfiniteQuery({
    ...listListingsInfiniteOptions({ query: { ...filters, postcode, limit: PAGE_SIZE } }),
    ...cursorPagination,
    enabled: filters !== null,
  });
  return data?.pages[0]?.items;
}

/** Other listings of the same species or category, filled up with those of the species' group. */
export function useSimilarListings({
  id,
  kind,
  species,
  accessoryCategory,
}: ListingSummary): ListingCard[] {
  const closestCards = useFirstPage(
    species ? { speciesId: species.id } : { kind, accessoryCategory },
  );
  const isPageIncomplete = closestCards !== undefined && closestCards.length < PAGE_SIZE;
  const groupCards = useFirstPage(species && isPageIncomplete ? { group: [species.group] } : null);

  return [
    ...(closestCards ?? []).filter((card) => card.id !== id),
    ...(groupCards ?? []).filter((card) => card.species?.id !== species?.id),
  ].slice(0, PAGE_SIZE);
}
