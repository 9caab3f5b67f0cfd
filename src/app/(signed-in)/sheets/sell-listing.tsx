import { useLocalSearchParams } from "expo-router";

import { SellListingSheet } from "@/components/sales/sell-listing-sheet";

export default function SellListingRoute() {
  const { listingId, buyerId } = useLocalSearchParams<{ listingId: string; buyerId?: string }>();

  return <SellListingSheet listingId={listingId} initialBuyerId={buyerId} />;
}
