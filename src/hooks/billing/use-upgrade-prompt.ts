import type { Tier, TierLimits } from "@/api/generated";
import { useAccount } from "@/hooks/use-account";

import { upgradePromptRequest, type TierLimit } from "./upgrade-prompt";

const TIER_RANKS: Record<Tier, number> = { free: 0, plus: 1, pro: 2 };

/** The tiers that raise each limit. The limits' values are defined only on the server. */
const OFFERS_BY_LIMIT = {
  listings: [
    { tier: "plus", benefit: "moreListings" },
    { tier: "pro", benefit: "unlimitedListings" },
  ],
  animals: [
    { tier: "plus", benefit: "moreAnimals" },
    { tier: "pro", benefit: "unlimitedAnimals" },
  ],
  boosts: [
    { tier: "plus", benefit: "monthlyBoosts" },
    { tier: "pro", benefit: "mostBoosts" },
  ],
  photos: [{ tier: "plus", benefit: "morePhotos" }],
  breeding: [{ tier: "pro", benefit: "breeding" }],
} as const;

const { useRequest } = upgradePromptRequest;

function getAllowance(limit: TierLimit, limits: TierLimits): number | null {
  return {
    listings: limits.listings,
    animals: limits.animals,
    boosts: limits.boostsPerMonth,
    photos: limits.photosPerListing,
    breeding: null,
  }[limit];
}

/** Returns `null` when the route was opened by a link. */
export function useUpgradePrompt() {
  const request = useRequest();
  const { tier, limits } = useAccount();
  if (!request) return null;

  const limit = request.input;
  const offers = OFFERS_BY_LIMIT[limit].filter(
    (offer) => TIER_RANKS[offer.tier] > TIER_RANKS[tier],
  );
  return { limit, allowance: getAllowance(limit, limits), offers };
}
