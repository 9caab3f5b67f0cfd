import { act, screen } from "@testing-library/react-native";

import { recordWrite } from "@/hooks/records/record-write";
import { outboxEntries$ } from "@/state/outbox-store";
import { apiMock } from "@/testing/api-mock";
import { createAnimal, createRecord, mockAnimals } from "@/testing/factories/animals";
import { startTestOutbox } from "@/testing/outbox";
import { pressText } from "@/testing/press";
import { renderApp } from "@/testing/render-app";
import { getToday } from "@/utils/calendar-date";

test("a round asks for missing food once for each species", async () => {
  const gecko = createAnimal({ name: "Mango", species: null, customSpeciesName: "Gecko" });
  mockAnimals([gecko, createAnimal({ name: "Nala" }), createAnimal({ name: "Odin" })]);
  apiMock.onPost().networkError();
  await renderApp("/animals/feeding-round");
  act(() => startTestOutbox([recordWrite]));

  await pressText("3 Fütterungen speichern");
  await pressText("Heimchen");
  await pressText("Übernehmen");
  await pressText("Ratte");
  await pressText("Übernehmen");

  expect(outboxEntries$.peek()).toMatchObject(
    ["Heimchen", "Ratte", "Ratte"].map((food) => ({ payload: { content: { food } } })),
  );
});

test.each([
  { refused: false, expectedName: "Nala, Schon gefüttert" },
  { refused: true, expectedName: "Nala, Hat schon verweigert" },
])("a feeding of today leaves $expectedName unselected", async ({ refused, expectedName }) => {
  const feeding = createRecord({
    kind: "feeding",
    date: getToday(),
    food: "Maus",
    count: 1,
    refused,
  });
  mockAnimals([createAnimal({ recentRecords: [feeding] })]);

  await renderApp("/animals/feeding-round");

  expect(await screen.findByRole("checkbox", { name: expectedName })).not.toBeChecked();
});
