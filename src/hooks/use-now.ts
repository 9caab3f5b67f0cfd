import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Calls `onChange` every minute and when the app returns to the foreground. */
export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getMinuteTimestamp(): number {
  return new Date().setSeconds(0, 0);
}

/**
 * The current minute. Pass it as `now` to a relative date format, whose result the React Compiler
 * would otherwise keep for as long as the component is mounted.
 */
export function useNow(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getMinuteTimestamp));
}
