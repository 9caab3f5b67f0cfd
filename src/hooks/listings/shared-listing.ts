import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { useEffect } from "react";

import { session$ } from "@/state/session";

const pendingListingId$ = observable<string | null>(null);

/** Leaves the route of a shared link, and hands its listing to `usePendingSharedListing`. */
export function useSharedListingLink(listingId: string): void {
  useEffect(() => {
    if (router.canGoBack()) router.back();
    else router.replace(session$.userId.peek() ? "/" : "/welcome");
    pendingListingId$.set(listingId);
  }, [listingId]);
}

/** Opens the listing of a shared link. The market calls it, so it waits for a sign-in. */
export function usePendingSharedListing(): void {
  const id = useValue(pendingListingId$);

  useEffect(() => {
    if (!id) return;
    pendingListingId$.set(null);
    router.push({ pathname: "/listings/[id]", params: { id } });
  }, [id]);
}
