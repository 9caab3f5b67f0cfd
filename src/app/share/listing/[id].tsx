import { useLocalSearchParams } from "expo-router";

import { useSharedListingLink } from "@/hooks/listings/shared-listing";

export default function SharedListingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useSharedListingLink(id);

  return null;
}
