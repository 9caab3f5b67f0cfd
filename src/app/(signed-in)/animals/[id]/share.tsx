import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PedigreeShareScreen } from "@/components/pedigree/pedigree-share-screen";

export default function PedigreeShareRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PedigreeShareScreen animalId={id} />;
}
