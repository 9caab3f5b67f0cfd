import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { ExpoDetail } from "@/api/generated";
import { i18n } from "@/i18n";
import { parseCalendarDate } from "@/utils/calendar-date";
import { formatDayAndMonth, formatLongDate, formatWeekday } from "@/utils/format-date";

type ExpoDays = Pick<ExpoDetail, "date" | "endDate">;
type ExpoHours = Pick<ExpoDetail, "opensAt" | "closesAt">;

const TIME_INPUT_PATTERN = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?(?:\s*(?:uhr|h))?$/i;

/** "9", "9.30", "0930" or "9:30 Uhr" → "HH:mm". Returns `null` for other text. */
export function parseTimeInput(text: string): string | null {
  const [, hours, minutes = "00"] = TIME_INPUT_PATTERN.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}` : null;
}

/** "09:30:00" → "9:30" */
export function formatTimeOfDay(time: string): string {
  return time.slice(0, 5).replace(/^0/, "");
}

/** "10–16 Uhr" or "9:30–16:00 Uhr" */
function formatExpoHours({ opensAt, closesAt }: ExpoHours): string {
  const start = formatTimeOfDay(opensAt);
  const end = formatTimeOfDay(closesAt);
  return start.endsWith(":00") && end.endsWith(":00")
    ? i18n.t("expos.fullHours", { start: parseInt(start, 10), end: parseInt(end, 10) })
    : i18n.t("expos.hours", { start, end });
}

/** "13. März 2027" or "13. März – 14. März 2027" */
export function formatExpoDates({ date, endDate }: ExpoDays): string {
  const lastDay = formatLongDate(endDate);
  return date === endDate ? lastDay : `${formatDayAndMonth(date)} – ${lastDay}`;
}

/** "Samstag" or "Samstag–Sonntag" */
function formatExpoWeekdays({ date, endDate }: ExpoDays): string {
  return date === endDate
    ? formatWeekday(date)
    : `${formatWeekday(date)}–${formatWeekday(endDate)}`;
}

/** "Samstag, 10–16 Uhr" */
export function formatExpoOpeningTimes(expo: ExpoDays & ExpoHours): string {
  return `${formatExpoWeekdays(expo)}, ${formatExpoHours(expo)}`;
}

/** "Heute" on each day of the expo, else "Morgen" or "In 12 Tagen". */
export function formatExpoCountdown({ date }: ExpoDays, now = new Date()): string {
  const count = differenceInCalendarDays(parseCalendarDate(date), now);
  return count <= 0 ? i18n.t("ui.day.today") : i18n.t("expos.countdown", { count });
}
