import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import { listLogEntriesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

export function useLogEntries() {
  const [searchText, setSearchText] = useState("");
  const reference = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery({
    ...listLogEntriesInfiniteOptions({ query: { reference } }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
    // Every moderator screen adds entries.
    staleTime: 0,
  });

  return { query, searchText, setSearchText, isSearching: reference !== "" };
}
