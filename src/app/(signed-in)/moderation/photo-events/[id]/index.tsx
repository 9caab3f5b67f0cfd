import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JudgeEventScreen } from "@/components/event-moderation/judge-event-screen";

export default function JudgeEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JudgeEventScreen eventId={id} />;
}
