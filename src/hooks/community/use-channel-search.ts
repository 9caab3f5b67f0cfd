import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ChannelListItem } from "@/api/generated";
import { listChannelsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

/** Lists the channels that match `searchText`, or all channels while it is blank. */
export function useChannelSearch(searchText: string): UseQueryResult<ChannelListItem[]> {
  const debouncedText = useDebouncedValue(searchText.trim());
  // A cleared search needs no request, so it is not debounced.
  const query = (searchText && debouncedText) || undefined;

  return useQuery({
    ...listChannelsOptions({ query: { query } }),
    placeholderData: keepPreviousData,
  });
}
