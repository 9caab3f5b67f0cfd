import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditAnimalScreen } from "@/components/animals/edit-animal-screen";

export default function EditAnimalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAnimalScreen animalId={id} />;
}
