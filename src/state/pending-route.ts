import { observable } from "@legendapp/state";
import type { Href } from "expo-router";

export interface RouteTarget {
  /** The tab that back leads to. */
  tab: Href;
  /** The screen on top of `tab`, unless the tab itself is the target. */
  screen?: Href;
}

interface PendingRoute extends RouteTarget {
  /** Restricts the route to this user. It is dropped if another one is signed in. */
  userId?: string;
  /** The notification to mark as read when the route opens. */
  notificationId?: string;
}

export const pendingRoute$ = observable<PendingRoute | null>(null);

/** Opens `route` as soon as a user is signed in. A later call replaces it. */
export function openRouteWhenSignedIn(route: PendingRoute): void {
  pendingRoute$.set(route);
}
