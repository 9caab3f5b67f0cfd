import { useQuery, type InfiniteData } from "@tanstack/react-query";

import type { ConversationListing, ListingPreview, PageListingPreview } from "@/api/generated";
import {
  getListingConversationOptions,
  listFavoritesInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { flattenPages } from "@/api/pagination";
import { queryClient } from "@/api/query-client";

function findCachedFavorite(listingId: string): ListingPreview | undefined {
  const favorites = queryClient.getQueryData<InfiniteData<PageListingPreview>>(
    listFavoritesInfiniteQueryKey(),
  );
  return flattenPages(favorites).find((favorite) => favorite.id === listingId);
}

function convertToPreview(listing: ConversationListing): ListingPreview | undefined {
  const { status, isDeleted } = listing;
  const hasReason = status === "sold" || (status === "paused" && !isDeleted);
  return hasReason ? { ...listing, availability: status } : undefined;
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
    preview: conversation ? convertToPreview(conversation.listing) : findCachedFavorite(listingId),
  };
}
