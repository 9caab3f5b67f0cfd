import { router } from "expo-router";

import type { RecordKind } from "@/api/generated";

export function openAnimal(animalId: string): void {
  router.navigate({ pathname: "/animals/[id]", params: { id: animalId } });
}

export function openAnimalEditor(animalId: string): void {
  router.navigate({ pathname: "/animals/[id]/edit", params: { id: animalId } });
}

export function openRecordKinds(animalId: string): void {
  router.navigate({ pathname: "/half-sheets/add-record", params: { animalId } });
}

export function openRecordForm(animalId: string, kind: RecordKind): void {
  router.navigate({ pathname: "/sheets/new-record", params: { animalId, kind } });
}

export function openFeedingSchedule(animalId: string): void {
  router.navigate({ pathname: "/half-sheets/feeding-schedule", params: { animalId } });
}
