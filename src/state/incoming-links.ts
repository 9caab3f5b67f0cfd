import type { Href } from "expo-router";

import { openRouteWhenSignedIn } from "./pending-route";
import { session$ } from "./session";

const PUBLIC_ROUTE_PATTERN = /\/share\/(pedigree|proof)\/[\w-]+/;

/**
 * Returns the link for the router to open, or `null` if it was queued as the pending route. That
 * closes an open sheet first, behind which iOS would show the pedigree or proof.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  const pathname = PUBLIC_ROUTE_PATTERN.exec(link.path)?.[0];
  if (!pathname || link.initial || !session$.userId.peek()) return link.path;

  openRouteWhenSignedIn({ tab: "/animals", screen: pathname as Href });
  return null;
}
