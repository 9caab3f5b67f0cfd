import type { Plan, TierLimits } from "@/api/generated";
import { useAccount } from "@/hooks/use-account";
import { i18n } from "@/i18n";
import type { BillingPlan } from "@/services/billing";
import { getAllowance, getPlansAbove } from "@/utils/plans";

import { upgradePromptRequest, type TierLimit } from "./upgrade-prompt";
import { usePlans } from "./use-plans";

const { useRequest } = upgradePromptRequest;

function raisesLimit(plan: Plan, limit: TierLimit, currentLimits: TierLimits): boolean {
  if (limit === "breeding") return plan.limits.hasBreeding;
  const allowance = getAllowance(plan.limits, limit) ?? Infinity;
  return allowance > (getAllowance(currentLimits, limit) ?? Infinity);
}

function describeBenefit(plan: Plan, limit: TierLimit): string {
  if (limit === "breeding") return i18n.t("billing.benefits.breeding");
  const allowance = getAllowance(plan.limits, limit) ?? i18n.t("billing.benefits.unlimited");
  return i18n.t(`billing.benefits.${limit}`, { allowance });
}

type UpgradePromptResult = {
  limit: TierLimit;
  allowance: number | null;
  isLoading: boolean;
  offers: { plan: BillingPlan; benefit: string }[];
};

/** Returns `null` when the route was opened by a link. */
export function useUpgradePrompt(): UpgradePromptResult | null {
  const request = useRequest();
  const { tier, limits } = useAccount();
  const plansQuery = usePlans();
  if (!request) return null;

  const limit = request.input;
  return {
    limit,
    allowance: limit === "breeding" ? null : getAllowance(limits, limit),
    isLoading: plansQuery.isPending,
    offers: getPlansAbove(plansQuery.data ?? [], tier)
      .filter((plan) => raisesLimit(plan, limit, limits))
      .map((plan) => ({ plan, benefit: describeBenefit(plan, limit) })),
  };
}
