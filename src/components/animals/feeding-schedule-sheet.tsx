import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AnimalProfile } from "@/api/generated";
import { FormSheet } from "@/components/form/form-sheet";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { useFeedingScheduleForm } from "@/hooks/animals/use-feeding-schedule-form";

import { AnimalSheet } from "./animal-sheet";
import { BrumationField, FeedingIntervalField } from "./husbandry-fields";

export function FeedingScheduleSheet({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <AnimalSheet
      animalId={animalId}
      title={t("animals.schedule.title")}
      skeleton={<SkeletonLayout rows={[{ height: 52 }, CHIP_SKELETONS, { height: 64 }]} />}
    >
      {(animal) => <FeedingScheduleForm animal={animal} />}
    </AnimalSheet>
  );
}

function FeedingScheduleForm({ animal }: { animal: AnimalProfile }): ReactElement {
  const { t } = useTranslation();
  const form = useFeedingScheduleForm(animal);

  return (
    <FormSheet form={form} title={t("animals.schedule.title")} subtitle={animal.name}>
      <FeedingIntervalField />
      <BrumationField />
    </FormSheet>
  );
}
