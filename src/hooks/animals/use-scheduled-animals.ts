import type { QueryStatus } from "@/components/ui/query-fallback";
import { recordWrite } from "@/hooks/records/record-write";
import { useThrottledValue } from "@/hooks/use-throttled-value";
import { useToday } from "@/hooks/use-today";
import { selectPendingWrites } from "@/state/outbox";
import { outboxEntries$ } from "@/state/outbox-store";
import { scheduleAnimal, type ScheduledAnimal } from "@/utils/feeding-schedule";
import type { RecordItem } from "@/utils/records";

import { useAnimal, useAnimals } from "./use-animals";

function useUnsentRecordsByAnimalId(): Map<string, RecordItem[]> {
  // Sending a round changes the outbox hundreds of times, and each render visits every animal.
  const entries = selectPendingWrites(useThrottledValue(outboxEntries$), recordWrite);
  const recordsByAnimalId = new Map<string, RecordItem[]>();
  for (const { clientId, createdAt, status, errorCode, payload } of entries) {
    const delivery = { isFailed: status === "failed", errorCode };
    recordsByAnimalId.set(payload.animalId, [
      ...(recordsByAnimalId.get(payload.animalId) ?? []),
      { ...payload.content, clientId, createdAt, delivery },
    ]);
  }
  return recordsByAnimalId;
}

/** `useAnimals`, with each animal's unsent records and due date. */
export function useScheduledAnimals(): {
  animals: ScheduledAnimal[] | undefined;
  query: QueryStatus;
} {
  const { animals, query } = useAnimals();
  const unsentRecords = useUnsentRecordsByAnimalId();
  const today = useToday();

  return {
    animals: animals?.map((animal) =>
      scheduleAnimal(animal, unsentRecords.get(animal.id) ?? [], today),
    ),
    query,
  };
}

export function useScheduledAnimal(animalId: string): ScheduledAnimal | undefined {
  const animal = useAnimal(animalId);
  const unsentRecords = useUnsentRecordsByAnimalId();
  const today = useToday();

  return animal && scheduleAnimal(animal, unsentRecords.get(animalId) ?? [], today);
}
