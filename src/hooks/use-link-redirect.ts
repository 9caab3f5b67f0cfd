import { useEffect, useEffectEvent } from "react";

import { useGoBack } from "@/hooks/use-go-back";
import { openRouteWhenSignedIn, type RouteTarget } from "@/state/pending-route";

/** Leaves the route of an incoming link and opens `target`, after a sign-in if needed. */
export function useLinkRedirect(target: RouteTarget): void {
  const goBack = useGoBack();
  const redirect = useEffectEvent(() => {
    // `Redirect` would stack a second signed-in navigator on top of the running one.
    goBack();
    openRouteWhenSignedIn(target);
  });

  useEffect(() => redirect(), []);
}
