import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { openFeedingSchedule, openRecordForm } from "@/hooks/animals/animal-navigation";
import { useNow } from "@/hooks/use-now";
import { acceptsRecords } from "@/utils/animal";
import { getDueStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatPortion } from "@/utils/foods";
import { formatRelativeDay } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import { selectRecords } from "@/utils/records";

type CareTilesProps = { animal: ScheduledAnimal; onOpenRecords: (kind: RecordKind) => void };

/** The latest records and the next feeding. A tile without a record opens the form for one. */
export function CareTiles({ animal, onOpenRecords }: CareTilesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id, recentRecords, lastFedOn } = animal;
  const isWritable = acceptsRecords(animal);
  const feeding = selectRecords(recentRecords, "feeding").find(({ refused }) => !refused);
  const [weight] = selectRecords(recentRecords, "weight");
  const [shedding] = selectRecords(recentRecords, "shedding");

  function renderTile(
    kind: Exclude<RecordKind, "diary">,
    value?: string | null,
    detail?: string,
  ): ReactElement {
    const label = t(`animals.detail.latest.${kind}`);
    if (value) {
      return (
        <FactTile label={label} value={value} detail={detail} onPress={() => onOpenRecords(kind)} />
      );
    }
    return (
      <FactTile
        label={label}
        value="–"
        detail={t(isWritable ? "animals.detail.addFirstRecord" : "records.noEntry")}
        detailColor={isWritable ? "accentText" : undefined}
        onPress={isWritable ? () => openRecordForm(id, kind) : undefined}
      />
    );
  }

  return (
    <>
      <Columns>
        {renderTile(
          "feeding",
          lastFedOn && formatRelativeDay(lastFedOn, now),
          feeding && formatPortion(feeding),
        )}
        <ScheduleTile animal={animal} />
      </Columns>
      <Columns>
        {renderTile(
          "weight",
          weight && formatWeight(weight.grams),
          weight && formatRelativeDay(weight.date, now),
        )}
        {renderTile(
          "shedding",
          shedding && formatRelativeDay(shedding.date, now),
          t(shedding?.complete ? "records.shedding.complete" : "records.shedding.incomplete"),
        )}
      </Columns>
    </>
  );
}

function ScheduleTile({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const { id, feedingIntervalDays, isBrumating } = animal;
  const isWritable = acceptsRecords(animal);
  const status = getDueStatus(animal);
  const setupHint = isWritable ? t("animals.detail.addSchedule") : undefined;

  function formatInactiveSchedule(): string {
    if (isBrumating) return t("animals.status.brumating");
    return t(feedingIntervalDays ? "animals.detail.pausedSchedule" : "animals.detail.noSchedule");
  }

  return (
    <FactTile
      label={t("animals.schedule.title")}
      value={status?.label ?? formatInactiveSchedule()}
      valueColor={status?.tone === "danger" ? "danger" : undefined}
      detail={
        feedingIntervalDays
          ? t("animals.detail.interval", { count: feedingIntervalDays })
          : setupHint
      }
      detailColor={feedingIntervalDays ? undefined : "accentText"}
      onPress={isWritable ? () => openFeedingSchedule(id) : undefined}
    />
  );
}
