import { act, fireEvent, screen } from "@testing-library/react-native";

import { recordWrite } from "@/hooks/records/record-write";
import { outboxEntries$ } from "@/state/outbox-store";
import { apiMock } from "@/testing/api-mock";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { startTestOutbox } from "@/testing/outbox";
import { renderApp } from "@/testing/render-app";

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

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
