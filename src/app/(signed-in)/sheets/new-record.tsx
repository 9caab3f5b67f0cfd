import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordKind } from "@/api/generated";
import { NewRecordSheet } from "@/components/records/new-record-sheet";

export default function NewRecordRoute(): ReactElement {
  const params = useLocalSearchParams<{ animalId: string; kind: string }>();
  const kind = Object.values(RecordKind).find((value) => value === params.kind) ?? "feeding";
  return <NewRecordSheet animalId={params.animalId} kind={kind} />;
}
