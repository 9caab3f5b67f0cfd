import { useQuery } from "@tanstack/react-query";

import type { ListingDetail } from "@/api/generated";
import {
  getListingConversationOptions,
  getListingOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useAccount } from "@/hooks/use-account";
import { usePendingWrites } from "@/state/outbox";

import { messageWrite } from "./message-write";
import { createNewThread, getThreadKey, openListingThread, type Thread } from "./thread";

type ListingContact = {
  thread: Thread;
  /** Whether the user has written about the listing, counting messages in the outbox. */
  hasInquired: boolean;
  openThread: () => void;
};

export function useListingContact(listing: ListingDetail): ListingContact {
  const account = useAccount();
  const thread = createNewThread(listing, account.id);
  const path = { listing_id: listing.id };
  const { data } = useQuery(getListingConversationOptions({ path }));
  const pendingMessages = usePendingWrites(messageWrite, getThreadKey(thread));

  function openThread(): void {
    // The thread reads the listing under this key, also offline.
    const { queryKey } = getListingOptions({ path });
    queryClient.setQueryData(queryKey, (cachedListing) => cachedListing ?? listing);
    openListingThread(listing.id);
  }

  return { thread, hasInquired: !!data?.conversation || pendingMessages.length > 0, openThread };
}
