import type { Plan, Tier, TierLimits } from "@/api/generated";
import { i18n } from "@/i18n";
import { formatPrice } from "@/utils/format-number";

type CountedLimit = "listings" | "animals" | "photos" | "boosts";

/** Returns `null` for unlimited. */
export function getAllowance(limits: TierLimits, limit: CountedLimit): number | null {
  return {
    listings: limits.listings,
    animals: limits.animals,
    photos: limits.photosPerListing,
    boosts: limits.boostsPerMonth,
  }[limit];
}

/** `plans` are ordered lowest first. */
export function getPlansAbove<PlanType extends Plan>(plans: PlanType[], tier: Tier): PlanType[] {
  return plans.slice(plans.findIndex((plan) => plan.tier === tier) + 1);
}

/** "2,99 € pro Monat" */
export function formatPlanPrice({ priceCents, period }: Plan): string {
  return `${formatPrice(priceCents)} ${i18n.t(`billing.period.${period}`)}`;
}
