import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { useScheduledAnimal } from "@/hooks/animals/use-scheduled-animals";

import { AnimalDetail } from "./animal-detail";
import { AnimalFallback } from "./animal-fallback";

const TILE_SKELETONS = { height: 90, columnCount: 2 };
const SKELETON = (
  <SkeletonLayout
    rows={[
      { height: 172 },
      { height: 40, width: "55%" },
      CHIP_SKELETONS,
      TILE_SKELETONS,
      TILE_SKELETONS,
    ]}
    listRowCount={2}
  />
);

export function AnimalDetailScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const animal = useScheduledAnimal(animalId);
  if (animal) return <AnimalDetail animal={animal} />;

  return (
    <Screen>
      <ScreenHeader title={t("animals.detail.title")} />
      <ScrollContent>
        <AnimalFallback skeleton={SKELETON} />
      </ScrollContent>
    </Screen>
  );
}
