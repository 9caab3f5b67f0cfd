import { differenceInHours } from "date-fns/differenceInHours";

import type { PhotoEventSummary } from "@/api/generated";
import { i18n } from "@/i18n";

export const EVENT_STATUS_TONES = { open: "accent", judging: "info", decided: "success" } as const;

/** "noch 4 Tage" or "noch 5 Stunden" while `event` is open, else its status. */
export function formatEventStatus(
  event: Pick<PhotoEventSummary, "status" | "endsAt">,
  now = new Date(),
): string {
  if (event.status !== "open") return i18n.t(`photoEvents.status.${event.status}`);
  const hourCount = differenceInHours(event.endsAt, now);
  if (hourCount < 1) return i18n.t("photoEvents.status.ending");
  if (hourCount < 24) return i18n.t("photoEvents.status.hoursLeft", { count: hourCount });
  return i18n.t("photoEvents.status.daysLeft", { count: Math.floor(hourCount / 24) });
}
