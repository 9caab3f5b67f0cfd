import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ModeratorGuard } from "@/components/moderation/moderator-guard";
import { ReportDecisionSheet } from "@/components/moderation/report-decision-sheet";

export default function ReportDecisionRoute(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  return (
    <ModeratorGuard>
      <ReportDecisionSheet reportId={reportId} />
    </ModeratorGuard>
  );
}
