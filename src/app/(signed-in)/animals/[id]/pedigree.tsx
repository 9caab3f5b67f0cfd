import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PedigreeScreen } from "@/components/pedigree/pedigree-screen";

export default function PedigreeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PedigreeScreen animalId={id} />;
}
