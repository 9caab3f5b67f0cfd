import type { ClutchDetail, MatingDetail } from "@/api/generated";
import { getClutchOptions, getMatingOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, queryClient } from "@/api/query-client";

function refreshBreedingLists(): Promise<void> {
  return invalidateOperations("listMatings", "listClutches", "listMatingClutches");
}

/** Call it after a change to a mating or a parent, which every clutch shows. */
export async function refreshBreedingQueries(): Promise<void> {
  await Promise.all([refreshBreedingLists(), invalidateOperations("getMating", "getClutch")]);
}

export function cacheMating(mating: MatingDetail): void {
  void refreshBreedingQueries();
  queryClient.setQueryData(getMatingOptions({ path: { mating_id: mating.id } }).queryKey, mating);
}

export function cacheClutch(clutch: ClutchDetail): void {
  void refreshBreedingLists();
  queryClient.setQueryData(getClutchOptions({ path: { clutch_id: clutch.id } }).queryKey, clutch);
}
