import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProofScreen } from "@/components/proofs/proof-screen";

export default function ProofRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProofScreen proofId={id} />;
}
