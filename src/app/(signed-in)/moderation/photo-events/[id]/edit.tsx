import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditEventScreen } from "@/components/event-moderation/event-editor";

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen eventId={id} />;
}
