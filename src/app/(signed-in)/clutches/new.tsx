import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewClutchScreen } from "@/components/breeding/clutch-form";
import { SelectMatingScreen } from "@/components/breeding/select-mating-screen";

export default function NewClutchRoute(): ReactElement {
  const { matingId } = useLocalSearchParams<{ matingId?: string }>();
  return matingId ? <NewClutchScreen matingId={matingId} /> : <SelectMatingScreen />;
}
