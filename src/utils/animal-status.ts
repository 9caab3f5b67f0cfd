import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

import { getAnimalSpeciesName } from "./animal";
import { isDue, type ScheduledAnimal } from "./feeding-schedule";
import { formatRelativeDay } from "./format-date";
import { joinLabels } from "./join-text";

export type AnimalStatus = { label: string; tone: Tone; icon: IconName };

function formatDueDate(daysUntilDue: number): string {
  if (daysUntilDue < 0) return i18n.t("animals.status.overdue", { count: -daysUntilDue });
  if (daysUntilDue === 0) return i18n.t("animals.status.dueToday");
  return i18n.t("animals.status.dueIn", { count: daysUntilDue });
}

/** The pill that says when `animal` is fed next. */
export function getDueStatus({ daysUntilDue }: ScheduledAnimal): AnimalStatus | null {
  if (daysUntilDue === null) return null;
  const label = formatDueDate(daysUntilDue);
  if (daysUntilDue > 0) return { label, tone: "neutral", icon: "calendar-blank-outline" };
  return { label, tone: daysUntilDue < 0 ? "danger" : "accent", icon: "silverware-fork-knife" };
}

/** The most important pill of `animal`: a restriction, a due feeding, or else the last feeding. */
export function getAnimalStatus(animal: ScheduledAnimal): AnimalStatus | null {
  if (animal.archived) return null;
  if (animal.isReadOnly) {
    return { label: i18n.t("animals.status.readOnly"), tone: "neutral", icon: "lock-outline" };
  }
  if (animal.isBrumating) {
    return { label: i18n.t("animals.status.brumating"), tone: "info", icon: "snowflake" };
  }
  if (isDue(animal) || !animal.lastFedOn) return getDueStatus(animal);
  return {
    label: formatRelativeDay(animal.lastFedOn),
    tone: "neutral",
    icon: "silverware-fork-knife",
  };
}

/** The accessible name of an animal's card or row. */
export function describeAnimal(animal: ScheduledAnimal): string {
  return joinLabels(
    animal.name,
    animal.sex !== "unknown" && i18n.t(`common.sex.${animal.sex}`),
    getAnimalSpeciesName(animal),
    animal.isReadOnly && i18n.t("animals.status.readOnly"),
    animal.isBrumating && i18n.t("animals.status.brumating"),
    getDueStatus(animal)?.label,
    animal.lastFedOn &&
      i18n.t("animals.status.lastFed", { day: formatRelativeDay(animal.lastFedOn) }),
  );
}
