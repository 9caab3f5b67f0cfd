import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalProofsSection } from "@/components/proofs/animal-proofs-section";
import { Button } from "@/components/ui/button";
import { openAnimalEditor } from "@/hooks/animals/animal-navigation";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatBirthDate, formatCalendarDate } from "@/utils/format-date";
import { formatSex } from "@/utils/sex";

import type { AnimalTab } from "./animal-tabs";
import { CareTiles } from "./care-tiles";
import { FactSection } from "./fact-section";
import { SpeciesSection } from "./species-section";
import { TabPreviews } from "./tab-previews";

type AnimalDataTabProps = { animal: ScheduledAnimal; onOpenTab: (tab: AnimalTab) => void };

export function AnimalDataTab({ animal, onOpenTab }: AnimalDataTabProps): ReactElement {
  const { t } = useTranslation();
  const { species, birthDate, acquisitionDate, origin } = animal;

  return (
    <>
      <CareTiles animal={animal} onOpenRecords={onOpenTab} />
      <TabPreviews animal={animal} onOpenTab={onOpenTab} />
      <FactSection
        caption={t("animals.sections.profile")}
        facts={[
          { title: t("species.label"), value: animal.customSpeciesName },
          { title: t("animals.fields.subspecies"), value: animal.subspecies },
          { title: t("animals.fields.morph"), value: animal.morph },
          { title: t("animals.fields.sex"), value: formatSex(animal.sex) },
          {
            title: t("animals.fields.birthDate"),
            value: birthDate && formatBirthDate(birthDate, animal.birthDatePrecision),
          },
          { title: t("animals.fields.enclosure"), value: animal.enclosure },
        ]}
      />
      {species && <SpeciesSection species={species} subspecies={animal.subspecies} />}
      <FactSection
        caption={t("animals.sections.documents")}
        facts={[
          { title: t("animals.fields.origin"), value: origin && t(`animals.origins.${origin}`) },
          {
            title: t("animals.fields.acquisitionDate"),
            value: acquisitionDate && formatCalendarDate(acquisitionDate),
          },
          { title: t("animals.fields.marking"), value: animal.marking },
          { title: t("animals.fields.certificateNumber"), value: animal.certificateNumber },
        ]}
      />
      <AnimalProofsSection animalId={animal.id} />
      {!animal.isReadOnly && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t("animals.form.editTitle")}
          onPress={() => openAnimalEditor(animal.id)}
        />
      )}
    </>
  );
}
