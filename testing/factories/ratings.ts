import type { Purchase } from "@/api/generated";

import { createUserSummary } from "./account";
import { createListingCard } from "./listings";

export function createPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    listing: { ...createListingCard(), availability: "sold" },
    seller: createUserSummary(),
    isSellerVisible: true,
    soldAt: "2027-01-05T10:00:00Z",
    ratingDeadline: "2027-03-06T10:00:00Z",
    rating: null,
    canRate: true,
    transfer: null,
    ...overrides,
  };
}
