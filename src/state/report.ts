import { router } from "expo-router";

import type { ReportCreate } from "@/api/generated";

export type ReportTarget = Pick<ReportCreate, "targetType" | "targetId">;

export function openReportSheet(target: ReportTarget): void {
  router.navigate({ pathname: "/sheets/report", params: target });
}
