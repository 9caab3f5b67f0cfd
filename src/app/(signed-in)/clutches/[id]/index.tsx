import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClutchScreen } from "@/components/breeding/clutch-screen";

export default function ClutchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClutchScreen clutchId={id} />;
}
