import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProofListScreen } from "@/components/proofs/proof-list-screen";

export default function ProofsRoute(): ReactElement {
  const { role } = useLocalSearchParams<{ role?: string }>();
  return <ProofListScreen proofRole={role === "recipient" ? "recipient" : "issuer"} />;
}
