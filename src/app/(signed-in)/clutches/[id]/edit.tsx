import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditClutchScreen } from "@/components/breeding/clutch-form";

export default function EditClutchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditClutchScreen clutchId={id} />;
}
