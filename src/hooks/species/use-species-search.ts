import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { PageSpeciesSummary, SpeciesGroup } from "@/api/generated";
import { listSpeciesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

type SpeciesSearchResult = {
  searchText: string;
  setSearchText: (value: string) => void;
  group: SpeciesGroup | null;
  setGroup: (value: SpeciesGroup | null) => void;
  speciesQuery: PagedQuery<PageSpeciesSummary>;
};

export function useSpeciesSearch(): SpeciesSearchResult {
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
