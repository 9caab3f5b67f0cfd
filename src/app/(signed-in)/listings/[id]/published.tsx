import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PublishedListingScreen } from "@/components/listing-editor/published-listing-screen";

export default function PublishedListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PublishedListingScreen listingId={id} />;
}
