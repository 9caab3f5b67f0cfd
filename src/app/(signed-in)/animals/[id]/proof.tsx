import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IssueProofScreen } from "@/components/proofs/issue-proof-screen";

export default function IssueProofRoute(): ReactElement {
  const { id, replacedProofId } = useLocalSearchParams<{ id: string; replacedProofId?: string }>();
  return <IssueProofScreen animalId={id} replacedProofId={replacedProofId} />;
}
