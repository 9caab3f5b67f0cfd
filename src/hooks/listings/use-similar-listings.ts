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

/** Other listings of the same species or category, filled up with its group or other accessories. */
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
  const broaderFilters = species ? { group: [species.group] } : { kind };
  const broaderCards = useFirstPage(isPageIncomplete ? broaderFilters : null);
  const cards = [...(closestCards ?? []), ...(broaderCards ?? [])];
  const cardsById = new Map(cards.map((card) => [card.id, card]));

  return [...cardsById.values()].filter((card) => card.id !== id).slice(0, PAGE_SIZE);
}
