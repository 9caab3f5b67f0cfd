import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalDetailScreen } from "@/components/animals/animal-detail-screen";

export default function AnimalDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnimalDetailScreen animalId={id} />;
}
