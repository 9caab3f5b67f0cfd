import { useLocalSearchParams } from "expo-router";

import { RatePurchaseSheet } from "@/components/ratings/rate-purchase-sheet";

export default function RatePurchaseRoute() {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();

  return <RatePurchaseSheet listingId={listingId} />;
}
