import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SpeciesForm } from "@/components/species-moderation/species-editor";

export default function NewSpeciesRoute(): ReactElement {
  const { requestedName } = useLocalSearchParams<{ requestedName?: string }>();
  return <SpeciesForm requestedName={requestedName} />;
}
