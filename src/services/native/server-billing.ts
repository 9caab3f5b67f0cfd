import { getEntitlement, listPlans, type Entitlement } from "@/api/generated";

import type { BillingService } from "../billing";

async function fetchEntitlement(): Promise<Entitlement> {
  const { data } = await getEntitlement();
  return data;
}

/** Reads plans and entitlement from the server. It has no store connection and sells nothing. */
export const serverBilling: BillingService = {
  getPlans: async () => {
    const { data: plans } = await listPlans();
    return plans.map((plan) => ({ ...plan, isPurchasable: false }));
  },
  purchase: (plan) => Promise.reject(new Error(`The plan ${plan.tier} is not purchasable.`)),
  restore: fetchEntitlement,
  currentEntitlement: fetchEntitlement,
};
