import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { animalSettings$ } from "@/state/animal-settings";
import { apiMock } from "@/testing/api-mock";
import { createAnimal, createRecord, mockAnimals } from "@/testing/factories/animals";
import { renderApp } from "@/testing/render-app";

beforeEach(() => {
  animalSettings$.assign({ isReminderEnabled: false, hasUsedLongPress: false });
});

test("the quota excludes archived animals", async () => {
  mockAnimals([createAnimal(), createAnimal({ archived: true })]);

  await renderApp("/animals");

  expect(await screen.findByText("1/20")).toBeOnTheScreen();
});

test("an enclosure chip hides the other animals", async () => {
  mockAnimals([createAnimal({ enclosure: "Rack A" }), createAnimal({ name: "Balu" })]);
  await renderApp("/animals");

  fireEvent.press(await screen.findByRole("button", { name: "Rack A" }));

  expect(screen.getByText("Nala")).toBeOnTheScreen();
  expect(screen.queryByText("Balu")).toBeNull();
});

test("a long press on an animal offers a new entry", async () => {
  mockAnimals([createAnimal()]);
  await renderApp("/animals");

  fireEvent(await screen.findByText("Nala"), "longPress");

  expect(await screen.findByText("Was gibt es Neues bei Nala?")).toBeOnTheScreen();
});

test("a screen reader action on an animal offers a new entry", async () => {
  mockAnimals([createAnimal()]);
  await renderApp("/animals");

  fireEvent(await screen.findByRole("button", { name: /^Nala/ }), "accessibilityAction");

  expect(await screen.findByText("Was gibt es Neues bei Nala?")).toBeOnTheScreen();
});

test("the first long press removes its hint", async () => {
  mockAnimals([createAnimal()]);
  await renderApp("/animals");
  const hint = await screen.findByText(/Halt ein Tier gedrückt/);

  await act(async () => fireEvent(screen.getByText("Nala"), "longPress"));

  expect(hint).not.toBeOnTheScreen();
});

test("adding an animal at the limit shows the upgrade prompt", async () => {
  mockAnimals(Array.from({ length: 20 }, () => createAnimal()));
  await renderApp("/animals");

  fireEvent.press(await screen.findByText("Tier"));

  expect(await screen.findByText("Tierlimit erreicht")).toBeOnTheScreen();
});

test("a read-only animal offers no new entry", async () => {
  const animal = createAnimal();
  mockAnimals([animal], []);

  await renderApp(`/animals/${animal.id}`);

  expect(await screen.findByText(/ansehen, teilen und archivieren/)).toBeOnTheScreen();
  expect(screen.queryByText("Eintrag hinzufügen")).toBeNull();
});

test("the schedule of an archived animal is paused", async () => {
  const animal = createAnimal({ archived: true, feedingIntervalDays: 7 });
  mockAnimals([animal]);

  await renderApp(`/animals/${animal.id}`);

  expect(await screen.findByLabelText("Futterplan, pausiert, alle 7 Tage")).toBeOnTheScreen();
});

test("switching the reminder on schedules it on the phone", async () => {
  mockAnimals([createAnimal({ feedingIntervalDays: 7 })]);
  const { services } = await renderApp("/animals?segment=due");

  fireEvent.press(await screen.findByRole("switch", { name: /Tägliche Erinnerung/ }));

  await waitFor(() =>
    expect(services.push.scheduleReminder).toHaveBeenCalledWith(
      expect.objectContaining({ body: "Ein Tier ist heute dran." }),
    ),
  );
});

test("the due list adds up the last portions of the due animals", async () => {
  const feeding = createRecord({
    kind: "feeding",
    date: "2026-03-01",
    food: "Ratte",
    count: 2,
    refused: false,
  });
  const dueFields = { feedingIntervalDays: 7, recentRecords: [feeding] };
  mockAnimals([
    createAnimal(dueFields),
    createAnimal(dueFields),
    createAnimal({ recentRecords: [feeding] }),
  ]);

  await renderApp("/animals?segment=due");

  expect(await screen.findByText("4 × Ratte")).toBeOnTheScreen();
});

test("the due list has one heading for each group", async () => {
  const createOverdueAnimal = () => createAnimal({ feedingIntervalDays: 7 });
  mockAnimals([createAnimal(), createOverdueAnimal(), createOverdueAnimal()]);

  await renderApp("/animals?segment=due");

  expect(await screen.findByRole("heading", { name: "Überfällig · 2" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Ohne Futterplan · 1" })).toBeOnTheScreen();
});

test("the due list sets the schedule of an animal without one", async () => {
  const animal = createAnimal();
  mockAnimals([animal]);
  apiMock.onPatch(`/animals/${animal.id}`).reply(200, animal);
  await renderApp("/animals?segment=due");

  fireEvent.press(await screen.findByLabelText("Futterplan für Nala festlegen"));
  fireEvent.press(await screen.findByText("14 Tage"));
  fireEvent.press(await screen.findByText("Speichern"));

  await screen.findAllByText("Futterplan gespeichert");
  expect(JSON.parse(apiMock.history.patch[0].data)).toEqual({
    feedingIntervalDays: 14,
    isBrumating: false,
  });
});

test("a similar animal starts with the enclosure but not the name", async () => {
  const animal = createAnimal({ enclosure: "Rack A" });
  mockAnimals([animal]);
  await renderApp("/animals");
  await screen.findByText("Nala");

  act(() => router.push(`/animals/new?templateId=${animal.id}`));

  expect(await screen.findByLabelText("Becken oder Rack")).toHaveDisplayValue("Rack A");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("a name changed after a lost response updates the stored animal", async () => {
  const animal = createAnimal();
  mockAnimals([animal]);
  apiMock.onPost("/animals").networkErrorOnce().onPost("/animals").reply(201, animal);
  apiMock.onPatch(`/animals/${animal.id}`).reply(200, animal);
  await renderApp("/animals");
  await screen.findByText("Nala");
  act(() => router.push(`/animals/new?templateId=${animal.id}`));

  for (const name of ["Kirra", "Kira"]) {
    const input = await screen.findByLabelText("Name");
    await act(async () => fireEvent.changeText(input, name));
    fireEvent.press(screen.getByRole("button", { name: "Speichern" }));
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  await waitFor(() => expect(screen).toHavePathname(`/animals/${animal.id}`));
  expect(JSON.parse(apiMock.history.patch[0].data)).toMatchObject({ name: "Kira" });
});
