import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { ListingCount } from "@/api/generated";
import { countListingsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { buildFilterParameters, type ListingFilters } from "@/utils/listing-filters";

/** Counts the listings that match `filters`. The previous count stays until the next has loaded. */
export function useListingCount(
  filters: ListingFilters,
  isEnabled: boolean,
): ListingCount | undefined {
  const { data } = useQuery({
    ...countListingsOptions({ query: buildFilterParameters(filters) }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // Keeps counts from displacing listings in the offline cache.
    gcTime: 0,
  });

  return isEnabled ? data : undefined;
}
