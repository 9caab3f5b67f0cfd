import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  ClutchDetail,
  ClutchStage,
  MatingDetail,
  PageClutchItem,
  PageMatingItem,
} from "@/api/generated";
import {
  getClutchOptions,
  getMatingOptions,
  listClutchesInfiniteOptions,
  listMatingClutchesInfiniteOptions,
  listMatingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

export function useMatings(): PagedQuery<PageMatingItem> {
  return useInfiniteQuery({ ...listMatingsInfiniteOptions(), ...cursorPagination });
}

export function useMating(matingId: string): UseQueryResult<MatingDetail> {
  return useQuery(getMatingOptions({ path: { mating_id: matingId } }));
}

export function useMatingClutches(matingId: string): PagedQuery<PageClutchItem> {
  return useInfiniteQuery({
    ...listMatingClutchesInfiniteOptions({ path: { mating_id: matingId } }),
    ...cursorPagination,
  });
}

export function useClutches(stage: ClutchStage): PagedQuery<PageClutchItem> {
  return useInfiniteQuery({
    ...listClutchesInfiniteOptions({ query: { stage } }),
    ...cursorPagination,
  });
}

export function useClutch(clutchId: string): UseQueryResult<ClutchDetail> {
  return useQuery(getClutchOptions({ path: { clutch_id: clutchId } }));
}
