import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RatePurchaseSheet } from "@/components/ratings/rate-purchase-sheet";

export default function RatePurchaseRoute(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();

  return <RatePurchaseSheet listingId={listingId} />;
}
