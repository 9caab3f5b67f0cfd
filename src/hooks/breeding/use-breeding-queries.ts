import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import type { ClutchStage } from "@/api/generated";
import {
  getClutchOptions,
  getMatingOptions,
  listClutchesInfiniteOptions,
  listMatingClutchesInfiniteOptions,
  listMatingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";

export function useMatings() {
  return useInfiniteQuery({ ...listMatingsInfiniteOptions(), ...cursorPagination });
}

export function useMating(matingId: string) {
  return useQuery(getMatingOptions({ path: { mating_id: matingId } }));
}

export function useMatingClutches(matingId: string) {
  return useInfiniteQuery({
    ...listMatingClutchesInfiniteOptions({ path: { mating_id: matingId } }),
    ...cursorPagination,
  });
}

export function useClutches(stage: ClutchStage) {
  return useInfiniteQuery({
    ...listClutchesInfiniteOptions({ query: { stage } }),
    ...cursorPagination,
  });
}

export function useClutch(clutchId: string) {
  return useQuery(getClutchOptions({ path: { clutch_id: clutchId } }));
}
