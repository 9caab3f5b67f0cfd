import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { ListConversationsData, ListConversationsResponse } from "@/api/generated";
import { listConversationsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, flattenPages } from "@/api/pagination";
import { usePendingWrites } from "@/state/outbox";

import { messageWrite, type PendingMessage } from "./message-write";
import { getThreadKey } from "./thread";

type ThreadList = {
  query: UseInfiniteQueryResult<InfiniteData<ListConversationsResponse>, unknown>;
  /** Pending and failed messages whose conversation does not exist yet. */
  unsentInquiries: PendingMessage[];
};

export function useThreadList(filter: ListConversationsData["query"]): ThreadList {
  const query = useInfiniteQuery({
    ...listConversationsInfiniteOptions({ query: filter }),
    ...cursorPagination,
  });
  const listedKeys = new Set(flattenPages(query.data).map(getThreadKey));
  const unsentInquiries = usePendingWrites(messageWrite).filter(
    ({ payload }) => !payload.conversationId && !listedKeys.has(payload.threadKey),
  );

  return { query, unsentInquiries };
}
