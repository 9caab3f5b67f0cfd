import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SubmitEntryScreen } from "@/components/photo-events/submit-entry-screen";

export default function SubmitEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SubmitEntryScreen eventId={id} />;
}
