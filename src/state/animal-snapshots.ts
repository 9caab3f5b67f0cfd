import type { AnimalSnapshot } from "@/api/generated";
import { sortByText } from "@/utils/text-search";

import { onSessionEnd } from "./session";
import { createShallowObservable } from "./shallow-observable";
import { storage } from "./storage";

// Each animal has its own key, because the query cache is rewritten as a whole on every change.
const KEY_PREFIX = "animal:";

function sortByName(snapshots: AnimalSnapshot[]): AnimalSnapshot[] {
  return sortByText(snapshots, (snapshot) => snapshot.name);
}

function readSnapshots(): AnimalSnapshot[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .flatMap((key) => storage.getString(key) ?? [])
    .map((json) => JSON.parse(json) as AnimalSnapshot);
}

/** The signed-in user's animals, sorted by name. Screens read them through `useAnimals`. */
export const animalSnapshots$ = createShallowObservable(sortByName(readSnapshots()));

/** Stores each of `snapshots`, unless a later revision of its animal is already stored. */
export function saveSnapshots(snapshots: AnimalSnapshot[]): void {
  if (snapshots.length === 0) return;
  const snapshotsById = new Map(animalSnapshots$.peek().map((stored) => [stored.id, stored]));
  let hasNewName = false;
  for (const snapshot of snapshots) {
    const stored = snapshotsById.get(snapshot.id);
    if (stored && stored.revision > snapshot.revision) continue;
    hasNewName ||= stored?.name !== snapshot.name;
    snapshotsById.set(snapshot.id, snapshot);
    storage.set(KEY_PREFIX + snapshot.id, JSON.stringify(snapshot));
  }
  const allSnapshots = [...snapshotsById.values()];
  animalSnapshots$.set(hasNewName ? sortByName(allSnapshots) : allSnapshots);
}

export function removeSnapshots(shouldRemove: (animalId: string) => boolean): void {
  const snapshots = animalSnapshots$.peek();
  for (const { id } of snapshots) {
    if (shouldRemove(id)) storage.remove(KEY_PREFIX + id);
  }
  animalSnapshots$.set(snapshots.filter(({ id }) => !shouldRemove(id)));
}

onSessionEnd(() => removeSnapshots(() => true));
