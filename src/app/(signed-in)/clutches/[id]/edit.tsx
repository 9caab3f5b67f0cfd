import { EditClutchScreen } from "@/components/breeding/clutch-form";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function EditClutchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditClutchScreen clutchId={id} />;
}
