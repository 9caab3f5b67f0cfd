import { useQuery } from "@tanstack/react-query";

import type { QueryStatus } from "@/components/ui/query-fallback";
import { useThrottledValue } from "@/hooks/use-throttled-value";
import { animalSnapshots$ } from "@/state/animal-snapshots";
import type { OwnAnimal } from "@/utils/animal";

import { animalSyncOptions } from "./animal-sync";

/** All own animals by name, archived ones included. `animals` is undefined before the first sync. */
export function useAnimals(): { animals: OwnAnimal[] | undefined; query: QueryStatus } {
  const query = useQuery(animalSyncOptions);
  const snapshots = useThrottledValue(animalSnapshots$);
  const writableIds = query.data?.writableIds;
  const animals = snapshots.map((snapshot) => ({
    ...snapshot,
    isReadOnly: !!writableIds && !writableIds.includes(snapshot.id),
  }));

  return { animals: query.data && animals, query };
}

export function useAnimal(animalId: string | null | undefined): {
  animal: OwnAnimal | undefined;
  query: QueryStatus;
} {
  const { animals, query } = useAnimals();

  return { animal: animals?.find(({ id }) => id === animalId), query };
}
