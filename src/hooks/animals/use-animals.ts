import { useQuery } from "@tanstack/react-query";

import type { AnimalSnapshot } from "@/api/generated";
import type { QueryStatus } from "@/components/ui/query-fallback";
import { useThrottledValue } from "@/hooks/use-throttled-value";
import { animalSnapshots$ } from "@/state/animal-snapshots";
import type { OwnAnimal } from "@/utils/animal";

import { animalSyncOptions, type SyncState } from "./animal-sync";

function convertToOwnAnimal(snapshot: AnimalSnapshot, { writableIds }: SyncState): OwnAnimal {
  return { ...snapshot, isReadOnly: !!writableIds && !writableIds.includes(snapshot.id) };
}

/** All own animals by name, archived ones included. `animals` is undefined before the first sync. */
export function useAnimals(): { animals: OwnAnimal[] | undefined; query: QueryStatus } {
  const query = useQuery(animalSyncOptions);
  const snapshots = useThrottledValue(animalSnapshots$);
  const syncState = query.data;

  return {
    animals: syncState && snapshots.map((snapshot) => convertToOwnAnimal(snapshot, syncState)),
    query,
  };
}

export function useAnimal(animalId: string | null | undefined): OwnAnimal | undefined {
  const { data: syncState } = useQuery(animalSyncOptions);
  const snapshot = useThrottledValue(animalSnapshots$).find(({ id }) => id === animalId);

  return syncState && snapshot && convertToOwnAnimal(snapshot, syncState);
}
