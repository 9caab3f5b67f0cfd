import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SubscriptionScreen } from "@/components/billing/subscription-screen";

export default function SubscriptionRoute(): ReactElement {
  const { tier } = useLocalSearchParams<{ tier?: string }>();

  return <SubscriptionScreen initialTier={tier} />;
}
