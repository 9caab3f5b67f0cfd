import type { ListingDetail } from "@/api/generated";
import {
  getListingOptions,
  listOwnListingsQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, queryClient } from "@/api/query-client";

/** Updates every view of the user's listings. Resolves once the seller's own views are current. */
export async function refreshListingQueries(changedListing?: ListingDetail): Promise<void> {
  if (changedListing) {
    const { queryKey } = getListingOptions({ path: { listing_id: changedListing.id } });
    queryClient.setQueryData(queryKey, changedListing);
  }
  void invalidateOperations(
    "listListings",
    "countListings",
    "listListedAnimals",
    "getSellerProfile",
    "getConversation",
    "listConversations",
  );
  await Promise.all([
    invalidateOperations("getListing", "getOwnListingsSummary"),
    // Includes the hidden status tabs, which would otherwise open with outdated rows.
    queryClient.invalidateQueries({ queryKey: listOwnListingsQueryKey(), refetchType: "all" }),
  ]);
}
