import type { ListingDetail } from "@/api/generated";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useAccount } from "@/hooks/use-account";

import { createNewThread, openListingThread, type Thread } from "./thread";

type ListingContact = { thread: Thread; openThread: () => void };

export function useListingContact(listing: ListingDetail): ListingContact {
  const account = useAccount();

  function openThread(): void {
    // The thread reads the listing under this key, also offline.
    const { queryKey } = getListingOptions({ path: { listing_id: listing.id } });
    queryClient.setQueryData(queryKey, (cachedListing) => cachedListing ?? listing);
    openListingThread(listing.id);
  }

  return { thread: createNewThread(listing, account.id), openThread };
}
