import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { openRouteWhenSignedIn, type RouteTarget } from "@/state/pending-route";
import { session$ } from "@/state/session";

/** Leaves the route of an incoming link and opens `target`, after a sign-in if needed. */
export function useLinkRedirect(target: RouteTarget): void {
  const redirect = useEffectEvent(() => {
    // `Redirect` would stack a second signed-in navigator on top of the running one.
    if (router.canGoBack()) router.back();
    else router.replace(session$.userId.peek() ? "/" : "/welcome");
    openRouteWhenSignedIn(target);
  });

  useEffect(() => redirect(), []);
}
