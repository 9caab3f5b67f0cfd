import type { Entitlement } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import type { BillingService } from "@/services/billing";
import { serverBilling } from "@/services/native/server-billing";

/** Grants a paid tier at once, through a route that only the dev server has. */
export const fakeBilling: BillingService = {
  ...serverBilling,
  getPlans: async () => {
    const plans = await serverBilling.getPlans();
    return plans.map((plan) => ({ ...plan, isPurchasable: plan.tier !== "free" }));
  },
  purchase: async ({ tier }) => {
    const { data } = await client.post<{ 200: Entitlement }, unknown, true>({
      url: "/dev/subscription",
      body: { tier },
      security: [{ scheme: "bearer", type: "http" }],
    });
    return data;
  },
};
