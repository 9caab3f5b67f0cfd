import { router } from "expo-router";
import { useEffect } from "react";

import { openRouteWhenSignedIn } from "@/state/pending-route";
import { session$ } from "@/state/session";

/** Leaves the route of a shared link and opens its listing, after a sign-in if needed. */
export function useSharedListingLink(id: string): void {
  useEffect(() => {
    // A redirect would stack a second signed-in navigator on top of the running one.
    if (router.canGoBack()) router.back();
    else router.replace(session$.userId.peek() ? "/" : "/welcome");
    openRouteWhenSignedIn({ tab: "/", screen: { pathname: "/listings/[id]", params: { id } } });
  }, [id]);
}
