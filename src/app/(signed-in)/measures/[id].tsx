import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MeasureScreen } from "@/components/moderation/notice-screens";

export default function MeasureRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MeasureScreen measureId={id} />;
}
