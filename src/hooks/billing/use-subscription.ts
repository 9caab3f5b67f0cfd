import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Entitlement } from "@/api/generated";
import { queryClient } from "@/api/query-client";
import type { BillingPlan } from "@/services/billing";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { getPlansAbove } from "@/utils/plans";

type SubscriptionResult = {
  query: UseQueryResult<{ plans: BillingPlan[]; entitlement: Entitlement }>;
  upgrades: BillingPlan[];
  selectedPlan: BillingPlan | undefined;
  selectTier: (value: string | undefined) => void;
  purchase: UseMutationResult<Entitlement, Error, BillingPlan>;
  restore: UseMutationResult<Entitlement, Error, void>;
};

export function useSubscription(initialTier?: string): SubscriptionResult {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [selectedTier, selectTier] = useState(initialTier);
  const query = useQuery({
    queryKey: ["billing", "subscription"],
    queryFn: async () => {
      const [plans, entitlement] = await Promise.all([
        billing.getPlans(),
        billing.currentEntitlement(),
      ]);
      return { plans, entitlement };
    },
    staleTime: 0,
  });

  const handleEntitlement = async ({ tier }: Entitlement) => {
    // The tier decides limits, permitted actions and badges in most responses.
    await queryClient.invalidateQueries();
    if (tier === "free") showToast(t("billing.restore.nothingFound"), "info");
    else showToast(t("billing.activated", { plan: t(`billing.tiers.${tier}`) }));
  };
  const purchase = useMutation({
    mutationFn: (plan: BillingPlan) => billing.purchase(plan),
    // Otherwise the default selection would advance to the next tier after the purchase.
    onMutate: (plan) => selectTier(plan.tier),
    onSuccess: handleEntitlement,
  });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: handleEntitlement,
  });

  const plans = query.data?.plans ?? [];
  const upgrades = getPlansAbove(plans, query.data?.entitlement.tier ?? "free");
  const selectedPlan =
    plans.find((plan) => plan.tier === selectedTier) ?? upgrades[0] ?? plans.at(-1);

  return { query, upgrades, selectedPlan, selectTier, purchase, restore };
}
