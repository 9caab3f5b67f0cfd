import { screen } from "@testing-library/react-native";

import type { AnimalSnapshot } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { pressText } from "@/testing/press";
import { renderApp } from "@/testing/render-app";

const BALU = createAnimal({ name: "Balu", enclosure: "Rack A", feedingIntervalDays: 10 });
const NALA = createAnimal({ name: "Nala", enclosure: "Rack A", shareToken: "token" });
const ODIN = createAnimal({ name: "Odin", enclosure: "Rack B", isBrumating: true });

async function renderSelection(animals: AnimalSnapshot[] = [BALU, NALA, ODIN]) {
  mockAnimals(animals);
  apiMock.onPatch("/animals").reply(204);
  apiMock.onPut("/pedigree-shares").reply(204);
  return (await renderApp("/animals/selection")).services;
}

async function openScheduleOfRackA() {
  await renderSelection();
  await pressText("Rack A");
  await pressText("Alle wählen");
  await pressText("Futterplan");
}

function getPatchBody() {
  return JSON.parse(apiMock.history.patch[0].data);
}

test("one request sets the interval of a whole rack", async () => {
  await openScheduleOfRackA();

  await pressText("14 Tage");
  await pressText("Speichern");

  expect(getPatchBody()).toEqual({ animalIds: [BALU.id, NALA.id], feedingIntervalDays: 14 });
});

test("a saved change clears the selection", async () => {
  await openScheduleOfRackA();

  await pressText("14 Tage");
  await pressText("Speichern");

  expect(await screen.findByRole("checkbox", { name: /^Balu/, checked: false })).toBeOnTheScreen();
});

test("an untouched form cannot erase differing intervals", async () => {
  await openScheduleOfRackA();

  expect(screen.getByRole("button", { name: "Speichern" })).toBeDisabled();
});

test("brumating animals can end their brumation", async () => {
  await renderSelection();
  await pressText("Odin");

  await pressText("Auswintern");

  expect(getPatchBody()).toEqual({ animalIds: [ODIN.id], isBrumating: false });
});

test("labels share no pedigree without a confirmation", async () => {
  const { dialogs } = await renderSelection();
  jest.mocked(dialogs.confirm).mockResolvedValue(false);
  await pressText("Balu");

  await pressText("Etiketten");

  expect(dialogs.confirm).toHaveBeenCalled();
  expect(apiMock.history.put).toEqual([]);
});

test("the labels of shared pedigrees need no confirmation", async () => {
  const { dialogs, sharing } = await renderSelection();
  await pressText("Nala");

  await pressText("Etiketten");

  expect(dialogs.confirm).not.toHaveBeenCalled();
  expect(sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ path: `/pedigree-shares/labels?animalId=${NALA.id}` }),
  );
});

test("too many labels are refused with the limit", async () => {
  await renderSelection(Array.from({ length: 106 }, () => createAnimal()));
  await pressText("Alle wählen");

  await pressText("Etiketten");

  expect(await screen.findByText(/höchstens 105 Tiere/)).toBeOnTheScreen();
});
