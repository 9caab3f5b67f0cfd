import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { differenceInMonths } from "date-fns/differenceInMonths";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { parseISO } from "date-fns/parseISO";

import type { DatePrecision } from "@/api/generated";
import { i18n } from "@/i18n";

/** A "YYYY-MM-DD" calendar date, an ISO instant or a `Date`. Instants show in local time. */
type DateInput = string | Date;

const GERMAN_PATTERNS = {
  date: "d. MMM yyyy",
  longDate: "d. MMMM yyyy",
  dayAndMonth: "d. MMMM",
  shortDayAndMonth: "d. MMM",
  shortMonth: "MMM",
  monthAndYear: "MMMM yyyy",
  year: "yyyy",
  weekday: "EEEE",
  time: "HH:mm",
};

const ENGLISH_PATTERNS = {
  ...GERMAN_PATTERNS,
  date: "d MMM yyyy",
  longDate: "d MMMM yyyy",
  dayAndMonth: "d MMMM",
  shortDayAndMonth: "d MMM",
};

function parseDateInput(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : value;
}

function formatWithPattern(value: DateInput, patternName: keyof typeof GERMAN_PATTERNS): string {
  const isEnglish = i18n.language === "en";
  const patterns = isEnglish ? ENGLISH_PATTERNS : GERMAN_PATTERNS;
  return format(parseDateInput(value), patterns[patternName], { locale: isEnglish ? enGB : de });
}

/** "5. Jan. 2027" */
export function formatCalendarDate(value: DateInput): string {
  return formatWithPattern(value, "date");
}

/** "5. Januar 2027" */
export function formatLongDate(value: DateInput): string {
  return formatWithPattern(value, "longDate");
}

/** "26. Juli" */
export function formatDayAndMonth(value: DateInput): string {
  return formatWithPattern(value, "dayAndMonth");
}

/** "26. Okt." */
export function formatShortDayAndMonth(value: DateInput): string {
  return formatWithPattern(value, "shortDayAndMonth");
}

/** "Oktober 2027" */
export function formatMonthAndYear(value: DateInput): string {
  return formatWithPattern(value, "monthAndYear");
}

/** "Samstag" */
export function formatWeekday(value: DateInput): string {
  return formatWithPattern(value, "weekday");
}

/** "Okt." */
export function formatShortMonth(value: DateInput): string {
  return formatWithPattern(value, "shortMonth");
}

/** "14:02" */
export function formatTime(value: DateInput): string {
  return formatWithPattern(value, "time");
}

/** "5. Juli 2026", "Juli 2026" or "2026" */
export function formatBirthDate(value: DateInput, precision?: DatePrecision | null): string {
  if (precision === "year") return formatWithPattern(value, "year");
  return formatWithPattern(value, precision === "month" ? "monthAndYear" : "date");
}

type Duration = { unit: "days" | "weeks" | "months" | "years"; count: number };

function getElapsedDuration(date: Date, now: Date): Duration {
  const dayCount = Math.max(0, differenceInCalendarDays(now, date));
  const monthCount = differenceInMonths(now, date);
  if (dayCount < 14) return { unit: "days", count: dayCount };
  if (monthCount < 2) return { unit: "weeks", count: Math.floor(dayCount / 7) };
  if (monthCount < 24) return { unit: "months", count: monthCount };
  return { unit: "years", count: Math.floor(monthCount / 12) };
}

/** "3 Wochen", "8 Monate" or "5 Jahre", never in a finer unit than `precision`. */
export function formatAge(
  birthDate: DateInput,
  precision?: DatePrecision | null,
  now = new Date(),
): string {
  const date = parseDateInput(birthDate);
  if (precision === "year") {
    const count = now.getFullYear() - date.getFullYear();
    return count < 1 ? i18n.t("ui.age.underOneYear") : i18n.t("ui.age.approximateYears", { count });
  }
  if (precision === "month") {
    const count = differenceInMonths(now, date);
    if (count < 1) return i18n.t("ui.age.underOneMonth");
    if (count === 1) return i18n.t("ui.age.months", { count });
  }
  const { unit, count } = getElapsedDuration(date, now);
  return i18n.t(`ui.age.${unit}`, { count });
}

/** A past date as "heute", "gestern", "vor 6 Tagen" or "vor 5 Wochen". */
export function formatRelativeDay(value: DateInput, now = new Date()): string {
  const { unit, count } = getElapsedDuration(parseDateInput(value), now);
  if (unit === "days" && count === 0) return i18n.t("ui.relative.today");
  if (unit === "days" && count === 1) return i18n.t("ui.relative.yesterday");
  return i18n.t(`ui.relative.${unit}`, { value: count });
}

/** A past instant as "gerade eben", "vor 5 Min.", "vor 3 Std.", then as `formatRelativeDay`. */
export function formatRelativeTime(value: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseDateInput(value));
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t("ui.relative.now");
  if (hourCount < 1) return i18n.t("ui.relative.minutes", { value: minuteCount });
  if (hourCount < 24) return i18n.t("ui.relative.hours", { value: hourCount });
  return formatRelativeDay(value, now);
}

/** A day heading: "Heute", "Gestern", a weekday of the last week, or the date. */
export function formatDayLabel(value: DateInput, now = new Date()): string {
  const date = parseDateInput(value);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return i18n.t("ui.day.today");
  if (dayCount === 1) return i18n.t("ui.day.yesterday");
  if (dayCount > 1 && dayCount < 7) return formatWithPattern(date, "weekday");
  return isSameYear(date, now) ? formatDayAndMonth(date) : formatCalendarDate(date);
}
