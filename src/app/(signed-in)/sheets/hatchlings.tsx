import { HatchlingsSheet } from "@/components/breeding/hatchlings-sheet";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function HatchlingsRoute(): ReactElement {
  const { clutchId } = useLocalSearchParams<{ clutchId: string }>();
  return <HatchlingsSheet clutchId={clutchId} />;
}
