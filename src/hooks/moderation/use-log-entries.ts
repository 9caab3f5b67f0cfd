import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { PageLogEntryDetail } from "@/api/generated";
import { listLogEntriesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

type LogEntriesResult = {
  query: PagedQuery<PageLogEntryDetail>;
  searchText: string;
  setSearchText: (value: string) => void;
  isSearching: boolean;
};

export function useLogEntries(): LogEntriesResult {
  const [searchText, setSearchText] = useState("");
  const reference = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery({
    ...listLogEntriesInfiniteOptions({ query: { reference } }),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });

  return { query, searchText, setSearchText, isSearching: reference !== "" };
}
