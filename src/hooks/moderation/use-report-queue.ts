import { useInfiniteQuery } from "@tanstack/react-query";

import type { PageReportSummary, ReportStatus } from "@/api/generated";
import { listReportsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { NEVER_PERSISTED } from "@/api/query-persistence";

export function useReportQueue(status: ReportStatus): PagedQuery<PageReportSummary> {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    meta: NEVER_PERSISTED,
    staleTime: 0,
  });
}
