import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditSpeciesScreen } from "@/components/species-moderation/species-editor";

export default function EditSpeciesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSpeciesScreen speciesId={id} />;
}
