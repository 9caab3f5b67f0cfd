import type { HatchWindow } from "@/api/generated";
import { recordColors, type Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

import { countDays } from "./epoch-day";
import { formatDayAndMonth } from "./format-date";

export const HATCH_WINDOW_COLOR = recordColors.diary;

/** Fractions of the time from laying to the end of the hatch window. */
export type HatchProgress = { elapsed: number; windowStart: number };

export function getHatchProgress(
  laidDate: string,
  hatchWindow: HatchWindow,
  today: string,
): HatchProgress {
  const totalDays = Math.max(1, countDays(laidDate, hatchWindow.end));
  return {
    elapsed: Math.min(1, Math.max(0, countDays(laidDate, today) / totalDays)),
    windowStart: countDays(laidDate, hatchWindow.start) / totalDays,
  };
}

/** "noch 12–22 Tage", "Schlupf jederzeit" or "2 Tage überfällig" */
export function formatCountdown({ start, end }: HatchWindow, today: string): string {
  const minDays = countDays(today, start);
  const maxDays = countDays(today, end);
  if (maxDays < 0) return i18n.t("breeding.countdown.overdue", { count: -maxDays });
  if (minDays <= 0) return i18n.t("breeding.countdown.open");
  if (minDays === maxDays) return i18n.t("breeding.countdown.exact", { count: minDays });
  return i18n.t("breeding.countdown.range", { minDays, maxDays });
}

/** "26. Juli – 5. August", which wraps only between the dates. */
export function formatHatchWindow(
  { start, end }: HatchWindow,
  formatDate = formatDayAndMonth,
): string {
  return [start, end].map((date) => formatDate(date).replaceAll(" ", "\u00A0")).join(" – ");
}

export function getCountdownTone({ start, end }: HatchWindow, today: string): Tone {
  if (today > end) return "danger";
  return today >= start ? "success" : "accent";
}
