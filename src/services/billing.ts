import type { Entitlement, Plan } from "@/api/generated";

export interface BillingPlan extends Plan {
  /** `purchase` rejects a plan that is not purchasable. */
  isPurchasable: boolean;
}

/** The server holds the tier, so every method reports what the server has stored. */
export interface BillingService {
  /** Resolves to one plan per tier, lowest first. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(plan: BillingPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
