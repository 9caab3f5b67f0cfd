import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportSheet } from "@/components/reports/report-sheet";
import type { ReportTarget } from "@/state/report";

export default function ReportRoute(): ReactElement {
  const { targetType, targetId } = useLocalSearchParams<ReportTarget>();
  return <ReportSheet targetType={targetType} targetId={targetId} />;
}
