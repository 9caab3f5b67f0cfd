import { useInfiniteQuery } from "@tanstack/react-query";

import type { PageReportSummary, ReportStatus } from "@/api/generated";
import { listReportsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";

export function useReportQueue(status: ReportStatus): PagedQuery<PageReportSummary> {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });
}
