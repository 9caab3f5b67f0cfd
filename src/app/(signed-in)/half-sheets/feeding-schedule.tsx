import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FeedingScheduleSheet } from "@/components/animals/feeding-schedule-sheet";

export default function FeedingScheduleRoute(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return <FeedingScheduleSheet animalId={animalId} />;
}
