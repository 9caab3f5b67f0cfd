import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SharedProofScreen } from "@/components/proofs/shared-proof-screen";

export default function SharedProofRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <SharedProofScreen token={token} />;
}
