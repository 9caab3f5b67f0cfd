import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { SpeciesGroup } from "@/api/generated";
import { listSpeciesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { speciesPickerRequest } from "@/state/species-picker";

const { useRequest } = speciesPickerRequest;

export function useSpeciesPicker() {
  const request = useRequest();
  const [searchText, setSearchText] = useState("");
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const query = useDebouncedValue(searchText.trim());

  const speciesQuery = useInfiniteQuery({
    ...listSpeciesInfiniteOptions({ query: { query, group } }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });

  return { request, searchText, setSearchText, group, setGroup, speciesQuery };
}
