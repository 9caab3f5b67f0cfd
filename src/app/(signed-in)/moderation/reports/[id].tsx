import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportReviewScreen } from "@/components/moderation/report-review-screen";

export default function ReportReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportReviewScreen reportId={id} />;
}
