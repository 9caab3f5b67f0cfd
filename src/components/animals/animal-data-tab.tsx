import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import { AnimalProofsSection } from "@/components/proofs/animal-proofs-section";
import { ScientificName } from "@/components/species/scientific-name";
import { SpeciesThumbnail } from "@/components/species/species-thumbnail";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { formatDueDate } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatBirthDate, formatCalendarDate, formatRelativeDay } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import { selectRecords } from "@/utils/records";
import { formatSex } from "@/utils/sex";
import { getSpeciesName } from "@/utils/species";

import { FactSection } from "./fact-section";

type AnimalDataTabProps = { animal: ScheduledAnimal; onOpenRecords: (kind: RecordKind) => void };

export function AnimalDataTab({ animal, onOpenRecords }: AnimalDataTabProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const {
    species,
    birthDate,
    acquisitionDate,
    origin,
    feedingIntervalDays,
    lastFedOn,
    daysUntilDue,
  } = animal;
  const [weight] = selectRecords(animal.recentRecords, "weight");
  const [shedding] = selectRecords(animal.recentRecords, "shedding");
  const noValue = t("animals.detail.noValue");
  const noSchedule = t(
    animal.isBrumating ? "animals.status.brumating" : "animals.detail.noSchedule",
  );

  return (
    <>
      <Columns>
        <FactTile
          label={t("animals.detail.lastFed")}
          value={lastFedOn ? formatRelativeDay(lastFedOn) : noValue}
          onPress={() => onOpenRecords("feeding")}
        />
        <FactTile
          label={t("animals.detail.nextFeeding")}
          value={daysUntilDue === null ? noSchedule : formatDueDate(daysUntilDue)}
        />
      </Columns>
      <Columns>
        <FactTile
          label={t("records.weight.title")}
          value={weight ? formatWeight(weight.grams) : noValue}
          onPress={() => onOpenRecords("weight")}
        />
        <FactTile
          label={t("animals.detail.lastShed")}
          value={shedding ? formatRelativeDay(shedding.date) : noValue}
          onPress={() => onOpenRecords("shedding")}
        />
      </Columns>
      {species && (
        <ListGroup>
          <ListRow
            leading={<SpeciesThumbnail group={species.group} />}
            title={getSpeciesName(species)}
            subtitle={<ScientificName name={species.scientificName} />}
          />
        </ListGroup>
      )}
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
        ]}
      />
      <FactSection
        caption={t("animals.sections.husbandry")}
        facts={[
          { title: t("animals.fields.enclosure"), value: animal.enclosure },
          {
            title: t("animals.fields.feedingInterval"),
            value: feedingIntervalDays
              ? t("animals.detail.interval", { count: feedingIntervalDays })
              : null,
          },
        ]}
      />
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
          onPress={() => router.push(`/animals/${animal.id}/edit`)}
        />
      )}
    </>
  );
}
