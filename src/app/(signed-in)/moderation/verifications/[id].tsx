import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VerificationReviewScreen } from "@/components/verification/verification-review-screen";

export default function VerificationReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VerificationReviewScreen requestId={id} />;
}
