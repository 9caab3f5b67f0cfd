import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { useToday } from "@/hooks/use-today";
import { addCalendarDays } from "@/utils/epoch-day";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatDayAndMonth } from "@/utils/format-date";
import { getMeanIntervalDays, selectRecords } from "@/utils/records";

type IntervalTileProps = { dayCount: number; recordCount: number };

function IntervalTile({ dayCount, recordCount }: IntervalTileProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FactTile
      label={t("records.summary.meanInterval")}
      value={t("records.dayCount", { count: dayCount })}
      detail={t("records.summary.sample", { total: recordCount })}
    />
  );
}

/** Renders nothing before `animal` has eaten on two days. */
export function FeedingSummary({ animal }: { animal: ScheduledAnimal }): ReactNode {
  const { t } = useTranslation();
  const feedings = selectRecords(animal.recentRecords, "feeding");
  const acceptedFeedings = feedings.filter(({ refused }) => !refused);
  const intervalDays = getMeanIntervalDays(acceptedFeedings);
  if (intervalDays === null) return null;

  return (
    <Columns>
      <IntervalTile dayCount={intervalDays} recordCount={acceptedFeedings.length} />
      <FactTile
        label={t("records.summary.accepted")}
        value={t("records.summary.ratio", {
          part: acceptedFeedings.length,
          total: feedings.length,
        })}
        detail={t("records.summary.latestFeedings")}
      />
    </Columns>
  );
}

/** Renders nothing before `animal` has shed on two days. */
export function SheddingSummary({ animal }: { animal: ScheduledAnimal }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const sheddings = selectRecords(animal.recentRecords, "shedding");
  const intervalDays = getMeanIntervalDays(sheddings);
  const [latest] = sheddings;
  if (!latest || intervalDays === null) return null;
  const estimatedDate = addCalendarDays(latest.date, intervalDays);

  return (
    <Columns>
      <IntervalTile dayCount={intervalDays} recordCount={sheddings.length} />
      {!animal.archived && (
        <FactTile
          label={t("records.summary.nextShedding")}
          value={
            estimatedDate > today ? formatDayAndMonth(estimatedDate) : t("records.summary.anyDay")
          }
          detail={t("records.summary.estimated")}
        />
      )}
    </Columns>
  );
}
