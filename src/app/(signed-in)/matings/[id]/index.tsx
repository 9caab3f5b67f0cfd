import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MatingScreen } from "@/components/breeding/mating-screen";

export default function MatingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatingScreen matingId={id} />;
}
