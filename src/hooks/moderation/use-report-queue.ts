import { useInfiniteQuery } from "@tanstack/react-query";

import type { ReportStatus } from "@/api/generated";
import { listReportsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { NEVER_PERSISTED } from "@/api/query-persistence";

export function useReportQueue(status: ReportStatus) {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    meta: NEVER_PERSISTED,
    staleTime: 0,
  });
}
