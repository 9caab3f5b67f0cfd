import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "@/utils/calendar-date";

const POLL_INTERVAL_MS = 60_000;

function subscribeToDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The phone's calendar date as "YYYY-MM-DD". It renders again after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
