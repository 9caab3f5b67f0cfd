import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HatchlingsSheet } from "@/components/breeding/hatchlings-sheet";

export default function HatchlingsRoute(): ReactElement {
  const { clutchId } = useLocalSearchParams<{ clutchId: string }>();
  return <HatchlingsSheet clutchId={clutchId} />;
}
