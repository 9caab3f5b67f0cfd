import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportOutcomeScreen } from "@/components/moderation/notice-screens";

export default function ReportOutcomeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportOutcomeScreen reportId={id} />;
}
