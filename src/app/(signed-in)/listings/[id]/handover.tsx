import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HandoverScreen } from "@/components/transfers/handover-screen";

export default function HandoverRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HandoverScreen listingId={id} />;
}
