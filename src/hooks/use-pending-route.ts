import { useValue } from "@legendapp/state/react";
import { router, useSegments } from "expo-router";
import { useEffect } from "react";

import { pendingRoute$, type RouteTarget } from "@/state/pending-route";
import { isModalRoute } from "@/utils/route-presentation";

import { markOpenedNotificationRead } from "./notifications/notification-cache";
import { useAccount } from "./use-account";

/** A screen that the user has open stays below the target, so that no form loses its input. */
function openTarget({ tab, screen }: RouteTarget, isTabFocused: boolean): void {
  if (isTabFocused) {
    router.navigate(tab);
  } else if (!screen) {
    router.dismissTo(tab);
  }
  if (screen) router.navigate(screen);
}

/** Opens the route of `openRouteWhenSignedIn`. Call it once, beside the signed-in navigator. */
export function usePendingRoute(): void {
  const { id: userId } = useAccount();
  const hasPendingRoute = useValue(() => pendingRoute$.get() !== null);
  const routeName = useSegments().join("/").replace("(signed-in)/", "");

  useEffect(() => {
    const route = pendingRoute$.peek();
    const isNavigatorReady = routeName !== "" && !routeName.startsWith("(signed-");
    if (!route || !isNavigatorReady) return;

    if (route.userId !== undefined && route.userId !== userId) {
      pendingRoute$.set(null);
    } else if (isModalRoute(routeName)) {
      // iOS would open the target behind the modal. This effect runs again once it has closed.
      router.back();
    } else {
      pendingRoute$.set(null);
      openTarget(route, routeName.startsWith("(tabs)"));
      if (route.notificationId) void markOpenedNotificationRead(route.notificationId);
    }
  }, [hasPendingRoute, routeName, userId]);
}
