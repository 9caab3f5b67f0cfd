import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ParentSheet } from "@/components/pedigree/parent-sheet";

export default function ParentRoute(): ReactElement {
  const { animalId, role } = useLocalSearchParams<{ animalId: string; role: string }>();
  return <ParentSheet animalId={animalId} parentRole={role === "mother" ? "mother" : "father"} />;
}
