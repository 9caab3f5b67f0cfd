import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ModeratorGuard } from "@/components/moderation/moderator-guard";
import { DecisionSheet } from "@/components/verification/decision-sheet";
import type { DecisionTarget } from "@/hooks/verification/use-decision-form";

export default function VerificationDecisionRoute(): ReactElement {
  const { requestId, decision } = useLocalSearchParams<DecisionTarget>();
  return (
    <ModeratorGuard>
      <DecisionSheet requestId={requestId} decision={decision} />
    </ModeratorGuard>
  );
}
