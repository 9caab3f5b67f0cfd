import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HatchSheet } from "@/components/breeding/hatch-sheet";

export default function HatchRoute(): ReactElement {
  const { clutchId } = useLocalSearchParams<{ clutchId: string }>();
  return <HatchSheet clutchId={clutchId} />;
}
