import { useSyncExternalStore } from "react";

import { subscribeToClock } from "@/hooks/use-now";
import { getToday } from "@/utils/calendar-date";

/** The phone's calendar date as "YYYY-MM-DD". It renders again after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
