import { useLocalSearchParams } from "expo-router";

import { useLinkRedirect } from "@/hooks/use-link-redirect";

export default function SharedListingRoute(): null {
  const { id } = useLocalSearchParams<{ id: string }>();
  useLinkRedirect({ tab: "/", screen: { pathname: "/listings/[id]", params: { id } } });

  return null;
}
