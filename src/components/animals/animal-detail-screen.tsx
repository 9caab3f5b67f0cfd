import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SkeletonDetail } from "@/components/ui/skeleton-detail";
import { useScheduledAnimal } from "@/hooks/animals/use-scheduled-animals";

import { AnimalDetail } from "./animal-detail";
import { AnimalFallback } from "./animal-fallback";

export function AnimalDetailScreen({ animalId }: { animalId: string }): ReactElement {
  const { animal } = useScheduledAnimal(animalId);
  if (animal) return <AnimalDetail animal={animal} />;

  return (
    <Screen>
      <ScreenHeader />
      <AnimalFallback skeleton={<SkeletonDetail aspectRatio={4 / 3} />} />
    </Screen>
  );
}
