import { useQuery, type InfiniteData } from "@tanstack/react-query";

import type { ListingPreview, PageListingPreview } from "@/api/generated";
import {
  getListingConversationOptions,
  listFavoritesInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { flattenPages } from "@/api/pagination";
import { queryClient } from "@/api/query-client";
import { getListingAvailability } from "@/hooks/chat/thread";

function findCachedFavorite(listingId: string): ListingPreview | undefined {
  const favorites = queryClient.getQueryData<InfiniteData<PageListingPreview>>(
    listFavoritesInfiniteQueryKey(),
  );
  return flattenPages(favorites).find((favorite) => favorite.id === listingId);
}

type UnavailableListingResult = {
  isPending: boolean;
  conversationId: string | undefined;
  preview: ListingPreview | undefined;
};

/** What the user's chat or favourites still show of a listing that answers 404. */
export function useUnavailableListing(listingId: string): UnavailableListingResult {
  const { data, isPending } = useQuery({
    ...getListingConversationOptions({ path: { listing_id: listingId } }),
    // The cached conversation can be from before the listing left the market.
    staleTime: 0,
  });
  const conversation = data?.conversation;

  return {
    isPending,
    conversationId: conversation?.id,
    preview: conversation
      ? { ...conversation.listing, availability: getListingAvailability(conversation.listing) }
      : findCachedFavorite(listingId),
  };
}
