import { randomUUID } from "expo-crypto";

import type { AnimalChanges, AnimalSnapshot, RecordEntry } from "@/api/generated";
import type { RecordContent } from "@/utils/records";

import { apiMock } from "../api-mock";

export function createAnimal(overrides: Partial<AnimalSnapshot> = {}): AnimalSnapshot {
  return {
    id: randomUUID(),
    name: "Nala",
    speciesId: "python-regius",
    species: {
      id: "python-regius",
      germanName: "Königspython",
      englishName: "Ball python",
      scientificName: "Python regius",
      group: "snake",
    },
    customSpeciesName: null,
    subspecies: null,
    morph: null,
    sex: "female",
    birthDate: null,
    birthDatePrecision: null,
    photoIds: [],
    enclosure: null,
    feedingIntervalDays: null,
    isBrumating: false,
    brumationEndedOn: null,
    archived: false,
    origin: null,
    acquisitionDate: null,
    marking: null,
    certificateNumber: null,
    fatherId: null,
    motherId: null,
    externalFather: null,
    externalMother: null,
    fatherSnapshot: null,
    motherSnapshot: null,
    shareToken: null,
    createdAt: "2026-03-01T10:00:00Z",
    revision: 1,
    lastFedOn: null,
    recentRecords: [],
    ...overrides,
  };
}

export function createRecord(content: RecordContent): RecordEntry {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    createdAt: `${content.date}T10:00:00Z`,
    ...content,
  };
}

/** Answers the animal sync with `animals`. */
export function mockAnimals(animals: AnimalSnapshot[], writableIds: string[] | null = null): void {
  const changes: AnimalChanges = {
    items: animals,
    hasMore: false,
    totalCount: animals.length,
    writableIds,
  };
  apiMock.onGet(/^\/animals(\?|$)/).reply(200, changes);
}
