import type { Plan } from "@/api/generated";

export const PLANS: Plan[] = [
  {
    tier: "free",
    priceCents: 0,
    period: "month",
    limits: {
      listings: 20,
      animals: 20,
      photosPerListing: 5,
      boostsPerMonth: 0,
      hasBreeding: false,
    },
    hasBadge: false,
  },
  {
    tier: "plus",
    priceCents: 299,
    period: "month",
    limits: {
      listings: 50,
      animals: 50,
      photosPerListing: 10,
      boostsPerMonth: 3,
      hasBreeding: false,
    },
    hasBadge: true,
  },
  {
    tier: "pro",
    priceCents: 699,
    period: "month",
    limits: {
      listings: null,
      animals: null,
      photosPerListing: 10,
      boostsPerMonth: 5,
      hasBreeding: true,
    },
    hasBadge: true,
  },
];
