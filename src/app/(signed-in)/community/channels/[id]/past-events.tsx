import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PastEventsScreen } from "@/components/photo-events/past-events-screen";

export default function PastEventsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PastEventsScreen channelId={id} />;
}
