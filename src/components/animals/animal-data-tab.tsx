import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import { AnimalProofsSection } from "@/components/proofs/animal-proofs-section";
import { Button } from "@/components/ui/button";
import { openAnimalEditor } from "@/hooks/animals/animal-navigation";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatBirthDate, formatCalendarDate } from "@/utils/format-date";
import { formatSex } from "@/utils/sex";

import { CareTiles } from "./care-tiles";
import { FactSection } from "./fact-section";
import { SpeciesSection } from "./species-section";

type AnimalDataTabProps = { animal: ScheduledAnimal; onOpenRecords: (kind: RecordKind) => void };

export function AnimalDataTab({ animal, onOpenRecords }: AnimalDataTabProps): ReactElement {
  const { t } = useTranslation();
  const { species, birthDate, acquisitionDate, origin } = animal;

  return (
    <>
      <CareTiles animal={animal} onOpenRecords={onOpenRecords} />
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
