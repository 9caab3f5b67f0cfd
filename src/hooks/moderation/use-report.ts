import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ReportReview } from "@/api/generated";
import { getReportOptions } from "@/api/generated/@tanstack/react-query.gen";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";

export function useReport(reportId: string): UseQueryResult<ReportReview> {
  return useQuery({
    ...getReportOptions({ path: { report_id: reportId } }),
    ...MODERATION_QUERY_OPTIONS,
  });
}
