import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalForm } from "@/components/animals/animal-form";
import { useAnimal } from "@/hooks/animals/use-animals";

export default function NewAnimalRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return <AnimalForm template={useAnimal(templateId)} />;
}
