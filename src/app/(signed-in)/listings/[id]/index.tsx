import { useLocalSearchParams } from "expo-router";

import { ListingDetailScreen } from "@/components/listings/listing-detail-screen";

export default function ListingDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <ListingDetailScreen listingId={id} />;
}
