import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ListingDetailScreen } from "@/components/listings/listing-detail-screen";

export default function ListingDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <ListingDetailScreen listingId={id} />;
}
