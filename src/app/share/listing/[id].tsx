import { useLocalSearchParams } from "expo-router";

import { useSharedListingLink } from "@/hooks/listings/use-shared-listing-link";

export default function SharedListingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useSharedListingLink(id);

  return null;
}
