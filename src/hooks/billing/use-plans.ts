import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { BillingPlan } from "@/services/billing";
import { useServices } from "@/services/services-context";

export function usePlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useServices();

  return useQuery({ queryKey: ["billing", "plans"], queryFn: () => billing.getPlans() });
}
