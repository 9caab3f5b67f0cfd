import { observable, type Observable } from "@legendapp/state";
import { createMMKV } from "react-native-mmkv";

export const storage = createMMKV();

/**
 * Creates an observable that is written to MMKV under `key` on every change. Properties that the
 * stored JSON lacks take their value from `defaults`.
 *
 * Legend State's own persistence is not used because it converts ISO strings in user text to `Date`.
 */
export function createPersistedObservable<Value extends object>(
  key: string,
  defaults: Value,
): Observable<Value> {
  const storedValue = JSON.parse(storage.getString(key) ?? "{}") as Partial<Value>;
  const state$ = observable<Value>({ ...defaults, ...storedValue });
  (state$ as Observable).onChange(({ value }) => storage.set(key, JSON.stringify(value)));
  return state$;
}
