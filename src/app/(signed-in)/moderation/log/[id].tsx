import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LogEntryScreen } from "@/components/moderation/log-entry-screen";

export default function LogEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LogEntryScreen entryId={id} />;
}
