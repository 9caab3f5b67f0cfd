import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditListingScreen } from "@/components/listing-editor/edit-listing-screen";

export default function EditListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListingScreen listingId={id} />;
}
