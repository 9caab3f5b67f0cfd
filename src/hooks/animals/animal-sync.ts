import { queryOptions } from "@tanstack/react-query";
import { Image } from "expo-image";

import { listAnimals, type AnimalChanges, type AnimalSnapshot } from "@/api/generated";
import { buildMediaUrl } from "@/api/media";
import { invalidateOperations, queryClient } from "@/api/query-client";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";
import { animalSnapshots$, removeSnapshots, saveSnapshots } from "@/state/animal-snapshots";

/** The stored snapshots are complete up to `revision`. */
export type SyncState = { revision: number; writableIds: string[] | null };

type Download = { state: SyncState; receivedIds: Set<string>; totalCount: number };

const QUERY_KEY = [{ _id: "listAnimals" }];

/** Lets the cards of animals that were never scrolled to show their photo offline. */
function prefetchCoverPhotos(animals: AnimalSnapshot[]): void {
  const urls = animals
    .filter((animal) => !animal.archived)
    .flatMap((animal) => animal.photoIds.slice(0, 1))
    .map((mediaId) => buildMediaUrl(mediaId, "small"));
  if (urls.length > 0) void Image.prefetch(urls, "disk");
}

async function downloadChanges(afterRevision: number, signal: AbortSignal): Promise<Download> {
  const receivedIds = new Set<string>();
  let revision = afterRevision;
  let page: AnimalChanges;
  do {
    page = (await listAnimals({ query: { afterRevision: revision }, signal })).data;
    saveSnapshots(page.items);
    prefetchCoverPhotos(page.items);
    page.items.forEach(({ id }) => receivedIds.add(id));
    revision = page.items.at(-1)?.revision ?? revision;
  } while (page.hasMore);
  const { writableIds, totalCount } = page;
  return { state: { revision, writableIds }, receivedIds, totalCount };
}

async function fetchSyncState(signal: AbortSignal): Promise<SyncState> {
  const previousState = queryClient.getQueryData<SyncState>(QUERY_KEY);
  if (previousState) {
    const { state, totalCount } = await downloadChanges(previousState.revision, signal);
    // The counts differ after a deletion on another device.
    if (totalCount === animalSnapshots$.peek().length) return state;
  }
  const { state, receivedIds } = await downloadChanges(0, signal);
  removeSnapshots((animalId) => !receivedIds.has(animalId));
  return state;
}

export const animalSyncOptions = queryOptions({
  queryKey: QUERY_KEY,
  queryFn: ({ signal }) => fetchSyncState(signal),
  meta: ALWAYS_PERSISTED,
});

/** Downloads the animals that changed. Call it after any request that changes one. */
export function syncAnimals(): Promise<void> {
  return invalidateOperations("listAnimals");
}
