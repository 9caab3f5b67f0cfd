import { useQuery } from "@tanstack/react-query";

import { isNotFoundError } from "@/api/errors";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";

/** A form reads its values once, so `listing` is undefined until the cached copy was refetched. */
export function useEditableListing(listingId: string) {
  const query = useQuery({
    ...getListingOptions({ path: { listing_id: listingId } }),
    refetchOnMount: "always",
  });

  const isAvailable = query.isFetchedAfterMount && !isNotFoundError(query.error);
  return { query, listing: isAvailable ? query.data : undefined };
}
