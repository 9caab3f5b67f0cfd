import { useInfiniteQuery } from "@tanstack/react-query";

import type { ListVerificationsResponse } from "@/api/generated";
import { listVerificationsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";

export const QUEUE_STATUSES = ["pending", "approved"] as const;

export type QueueStatus = (typeof QUEUE_STATUSES)[number];

export function useVerificationQueue(status: QueueStatus): PagedQuery<ListVerificationsResponse> {
  return useInfiniteQuery({
    ...listVerificationsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });
}
