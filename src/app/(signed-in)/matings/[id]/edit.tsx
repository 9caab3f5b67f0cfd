import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditMatingScreen } from "@/components/breeding/mating-form";

export default function EditMatingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMatingScreen matingId={id} />;
}
