import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";

import type { ListingDetail } from "@/api/generated";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useListingActions, type ListingActions } from "@/hooks/my-listings/use-listing-actions";
import { usePushPermissionPrompt } from "@/hooks/notifications/use-push-permission-prompt";

type PublishedListingResult = {
  query: UseQueryResult<ListingDetail>;
  actions: ListingActions;
  openListing: () => void;
};

/** Each exit replaces the route, so that listing a whole clutch leaves no screens in the history. */
export function usePublishedListing(listingId: string): PublishedListingResult {
  const query = useQuery(getListingOptions({ path: { listing_id: listingId } }));
  const actions = useListingActions({
    onCopied: (id) => router.replace({ pathname: "/listings/[id]/edit", params: { id } }),
  });

  const promptForPush = usePushPermissionPrompt();
  useEffect(() => {
    void promptForPush("listing");
  }, [promptForPush]);

  return {
    query,
    actions,
    openListing: () => router.replace({ pathname: "/listings/[id]", params: { id: listingId } }),
  };
}
