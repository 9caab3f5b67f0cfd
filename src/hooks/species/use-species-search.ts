import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { SpeciesGroup } from "@/api/generated";
import { listSpeciesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

export function useSpeciesSearch() {
  const [searchText, setSearchText] = useState("");
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const query = useDebouncedValue(searchText.trim());

  const speciesQuery = useInfiniteQuery({
    ...listSpeciesInfiniteOptions({ query: { query, group } }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });

  return { searchText, setSearchText, group, setGroup, speciesQuery };
}
