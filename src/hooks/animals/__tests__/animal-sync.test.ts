import type { AnimalChanges } from "@/api/generated";
import { queryClient } from "@/api/query-client";
import { animalSnapshots$, saveSnapshots } from "@/state/animal-snapshots";
import { endSession } from "@/state/session";
import { storage } from "@/state/storage";
import { apiMock } from "@/testing/api-mock";
import { createAnimal } from "@/testing/factories/animals";
import { startTestSession } from "@/testing/session";

import { animalSyncOptions } from "../animal-sync";

const balu = createAnimal({ name: "Balu", revision: 1, photoIds: ["photo"] });
const nala = createAnimal({ name: "Nala", revision: 2 });

function mockChanges(afterRevision: number, changes: Partial<AnimalChanges>) {
  apiMock
    .onGet(`/animals?afterRevision=${afterRevision}`)
    .reply(200, { items: [], hasMore: false, totalCount: 2, writableIds: null, ...changes });
}

function runSync() {
  return queryClient.fetchQuery({ ...animalSyncOptions, staleTime: 0 });
}

function getStoredNames() {
  return animalSnapshots$.peek().map((animal) => animal.name);
}

beforeEach(async () => {
  endSession();
  startTestSession("user");
  mockChanges(0, { items: [balu], hasMore: true });
  mockChanges(1, { items: [nala] });
  await runSync();
});

test("the first sync loads every page", () => {
  expect(getStoredNames()).toEqual(["Balu", "Nala"]);
});

test("a later sync writes only the changed animal", async () => {
  mockChanges(2, { items: [{ ...balu, name: "Odin", revision: 3 }] });
  const setSpy = jest.spyOn(storage, "set");

  await runSync();

  expect(getStoredNames()).toEqual(["Nala", "Odin"]);
  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([`animal:${balu.id}`]);
});

test("an animal deleted on another device disappears", async () => {
  mockChanges(2, { totalCount: 1 });
  mockChanges(0, { items: [nala], totalCount: 1 });

  await runSync();

  expect(getStoredNames()).toEqual(["Nala"]);
});

test("a late response does not overwrite a later revision", () => {
  saveSnapshots([{ ...nala, name: "Kaa", revision: 1 }]);

  expect(getStoredNames()).toEqual(["Balu", "Nala"]);
});

test("signing out erases the stored animals", () => {
  endSession();

  expect(storage.getAllKeys().filter((key) => key.startsWith("animal:"))).toEqual([]);
});
