import { getReportOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { NEVER_PERSISTED } from "@/api/query-persistence";

export function createReportQueryOptions(reportId: string) {
  return { ...getReportOptions({ path: { report_id: reportId } }), meta: NEVER_PERSISTED };
}

/** A decision, an undo or a species edit can change what any screen shows. */
export function refreshAfterModeration(): void {
  void queryClient.invalidateQueries();
}
