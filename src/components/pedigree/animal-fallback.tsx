import type { ReactElement, ReactNode } from "react";

import { NotFoundState } from "@/components/ui/not-found-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { useAnimals } from "@/hooks/animals/use-animals";

/** The state of a screen whose animal is not among the stored ones. */
export function AnimalFallback({ skeleton }: { skeleton: ReactNode }): ReactElement {
  const { animals, query } = useAnimals();
  if (animals && !query.isFetching && !query.error) return <NotFoundState />;

  return <QueryFallback query={query} skeleton={skeleton} />;
}
