import { useCallback, useSyncExternalStore } from "react";

import type { ShallowObservable } from "@/state/shallow-observable";

const THROTTLE_INTERVAL_MS = 1_000;

function subscribeThrottled(source$: ShallowObservable<unknown>, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasChanged = false;

  function notifyIfChanged(): void {
    timer = undefined;
    if (!hasChanged) return;
    hasChanged = false;
    timer = setTimeout(notifyIfChanged, THROTTLE_INTERVAL_MS);
    listener();
  }

  const unsubscribe = source$.onChange(() => {
    hasChanged = true;
    if (timer === undefined) notifyIfChanged();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Returns the current value of the observable `source$`. The first change renders at once, and a
 * burst of further changes renders once an interval.
 */
export function useThrottledValue<Value>(source$: ShallowObservable<Value>): Value {
  const subscribe = useCallback(
    (listener: () => void) => subscribeThrottled(source$, listener),
    [source$],
  );
  return useSyncExternalStore(subscribe, () => source$.peek());
}
