import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ListedAnimal } from "@/api/generated";
import { listListedAnimalsOptions } from "@/api/generated/@tanstack/react-query.gen";

/** Queries which own animals have an open listing, anew for each screen that asks. */
export function useListedAnimals(): UseQueryResult<ListedAnimal[]> {
  return useQuery({ ...listListedAnimalsOptions(), refetchOnMount: "always" });
}
