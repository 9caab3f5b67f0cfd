import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { animalSettings$ } from "@/state/animal-settings";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { renderApp } from "@/testing/render-app";

beforeEach(() => animalSettings$.isReminderEnabled.set(false));

test("the quota leaves out archived animals", async () => {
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
