import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExpoDetailScreen } from "@/components/expos/expo-detail-screen";

export default function ExpoDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <ExpoDetailScreen expoId={id} />;
}
