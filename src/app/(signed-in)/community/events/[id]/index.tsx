import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhotoEventScreen } from "@/components/photo-events/photo-event-screen";

export default function PhotoEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoEventScreen eventId={id} />;
}
