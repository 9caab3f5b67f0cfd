import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SellListingSheet } from "@/components/sales/sell-listing-sheet";

export default function SellListingRoute(): ReactElement {
  const { listingId, buyerId } = useLocalSearchParams<{ listingId: string; buyerId?: string }>();

  return <SellListingSheet listingId={listingId} initialBuyerId={buyerId} />;
}
