import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { isNotFoundError } from "@/api/errors";
import type { ListingDetail } from "@/api/generated";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";

type EditableListingResult = {
  query: UseQueryResult<ListingDetail>;
  listing: ListingDetail | undefined;
};

/** A form reads its values once, so `listing` is undefined until the cached copy was refetched. */
export function useEditableListing(listingId: string): EditableListingResult {
  const query = useQuery({
    ...getListingOptions({ path: { listing_id: listingId } }),
    refetchOnMount: "always",
  });

  const isAvailable = query.isFetchedAfterMount && !isNotFoundError(query.error);
  return { query, listing: isAvailable ? query.data : undefined };
}
