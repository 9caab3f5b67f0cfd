import { useQuery } from "@tanstack/react-query";

import { listListedAnimalsOptions } from "@/api/generated/@tanstack/react-query.gen";

/** Queries which own animals have an open listing, anew for each screen that asks. */
export function useListedAnimals() {
  return useQuery({ ...listListedAnimalsOptions(), refetchOnMount: "always" });
}
