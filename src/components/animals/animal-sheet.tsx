import type { ReactElement, ReactNode } from "react";

import { Sheet } from "@/components/ui/sheet";
import { useScheduledAnimal } from "@/hooks/animals/use-scheduled-animals";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalFallback } from "./animal-fallback";

type AnimalSheetProps = {
  animalId: string;
  title: string;
  skeleton?: ReactNode;
  children: (animal: ScheduledAnimal) => ReactElement;
};

/** Loads the animal for `children`, which render their own `Sheet`. */
export function AnimalSheet({
  animalId,
  title,
  skeleton,
  children,
}: AnimalSheetProps): ReactElement {
  const animal = useScheduledAnimal(animalId);
  if (animal) return children(animal);

  return (
    <Sheet title={title}>
      <AnimalFallback skeleton={skeleton} />
    </Sheet>
  );
}
