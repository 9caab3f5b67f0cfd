import { createRouteRequest } from "@/state/route-request";

export type TierLimit = "listings" | "photos" | "animals" | "boosts" | "breeding";

export const upgradePromptRequest = createRouteRequest<TierLimit, void>("/half-sheets/upgrade");

/** Opens the sheet that explains which `limit` of the user's tier was reached. */
export function showUpgradePrompt(limit: TierLimit): void {
  void upgradePromptRequest.open(limit);
}
