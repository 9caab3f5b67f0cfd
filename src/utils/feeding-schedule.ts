import { parseISO } from "date-fns/parseISO";

import type { OwnAnimal } from "./animal";
import { serializeCalendarDate } from "./calendar-date";
import { convertToEpochDay } from "./epoch-day";
import type { RecordItem } from "./records";

/** An animal whose `recentRecords` and `lastFedOn` include the entries that are not sent yet. */
export type ScheduledAnimal = Omit<OwnAnimal, "recentRecords"> & {
  recentRecords: RecordItem[];
  /** Negative when overdue, and null without an active schedule. */
  daysUntilDue: number | null;
};

function getLastFedOn(animal: OwnAnimal, unsentRecords: RecordItem[]): string | null {
  const dates = unsentRecords
    .filter((record) => record.kind === "feeding" && !record.refused && !record.delivery?.isFailed)
    .map((record) => record.date);
  if (animal.lastFedOn) dates.push(animal.lastFedOn);
  return dates.sort().at(-1) ?? null;
}

function getDaysUntilDue(
  animal: OwnAnimal,
  lastFedOn: string | null,
  today: string,
): number | null {
  const { feedingIntervalDays, brumationEndedOn } = animal;
  if (!feedingIntervalDays || animal.isBrumating || animal.archived || animal.isReadOnly) {
    return null;
  }
  const startDate = lastFedOn ?? serializeCalendarDate(parseISO(animal.createdAt));
  const regularDueDay = convertToEpochDay(startDate) + feedingIntervalDays;
  const dueDay = brumationEndedOn
    ? Math.max(regularDueDay, convertToEpochDay(brumationEndedOn))
    : regularDueDay;
  return dueDay - convertToEpochDay(today);
}

export function scheduleAnimal(
  animal: OwnAnimal,
  unsentRecords: RecordItem[],
  today: string,
): ScheduledAnimal {
  const lastFedOn = getLastFedOn(animal, unsentRecords);
  return {
    ...animal,
    recentRecords: [...animal.recentRecords, ...unsentRecords],
    lastFedOn,
    daysUntilDue: getDaysUntilDue(animal, lastFedOn, today),
  };
}

/** Whether `animal` is due or overdue, `dayOffset` days from today. */
export function isDue({ daysUntilDue }: ScheduledAnimal, dayOffset = 0): boolean {
  return daysUntilDue !== null && daysUntilDue <= dayOffset;
}

/** Sorts the most overdue animal first, and those without a schedule last. */
export function sortByDueDate(animals: ScheduledAnimal[]): ScheduledAnimal[] {
  const getSortKey = (animal: ScheduledAnimal) => animal.daysUntilDue ?? Number.MAX_SAFE_INTEGER;
  return [...animals].sort((first, second) => getSortKey(first) - getSortKey(second));
}

export const DUE_GROUPS = ["overdue", "today", "upcoming", "unscheduled", "brumating"] as const;

export function getDueGroup({
  isBrumating,
  daysUntilDue,
}: ScheduledAnimal): (typeof DUE_GROUPS)[number] {
  if (isBrumating) return "brumating";
  if (daysUntilDue === null) return "unscheduled";
  if (daysUntilDue === 0) return "today";
  return daysUntilDue < 0 ? "overdue" : "upcoming";
}
