import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditExpoScreen } from "@/components/expos/edit-expo-screen";

export default function EditExpoRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <EditExpoScreen expoId={id} />;
}
