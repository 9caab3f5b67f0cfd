import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddRecordSheet } from "@/components/records/add-record-sheet";

export default function AddRecordRoute(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return <AddRecordSheet animalId={animalId} />;
}
