import { act, fireEvent, screen } from "@testing-library/react-native";

import { recordWrite } from "@/hooks/records/record-write";
import { flushOutbox } from "@/state/outbox";
import { outboxEntries$ } from "@/state/outbox-store";
import { apiMock } from "@/testing/api-mock";
import { createAnimal, createRecord, mockAnimals } from "@/testing/factories/animals";
import { startTestOutbox } from "@/testing/outbox";
import { pressText } from "@/testing/press";
import { renderApp } from "@/testing/render-app";
import { getToday } from "@/utils/calendar-date";
import { addCalendarDays } from "@/utils/epoch-day";

const feeding = createRecord({
  kind: "feeding",
  date: "2026-06-20",
  food: "Ratte",
  count: 2,
  refused: false,
});
const weight = createRecord({ kind: "weight", date: "2026-06-20", grams: 1000 });
const animal = createAnimal({ recentRecords: [feeding, weight] });
const animalUrl = `/animals/${animal.id}`;

async function renderDetail() {
  mockAnimals([animal]);
  apiMock.onPost().networkError();
  const { services } = await renderApp(animalUrl);
  act(() => startTestOutbox([recordWrite]));
  return services;
}

async function enterWeight(text: string, dayLabel?: string) {
  await pressText("Eintrag hinzufügen");
  await pressText("zuletzt 1.000 g");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Gewicht"), text));
  if (dayLabel) await pressText(dayLabel);
  await pressText("Speichern");
}

function getLastPostBody() {
  return JSON.parse(apiMock.history.post.at(-1)?.data);
}

test("three taps repeat the last feeding", async () => {
  await renderDetail();

  await pressText("Eintrag hinzufügen");
  await pressText("Fütterung");
  await pressText("Speichern");

  expect(getLastPostBody()).toMatchObject({ food: "Ratte", count: 2, refused: false });
});

test("the button of a record tab opens that kind's form", async () => {
  await renderDetail();

  await pressText("Häutungen");
  await pressText("Häutung eintragen");

  expect(await screen.findByText("Unvollständig")).toBeOnTheScreen();
});

test("one tap backdates an entry to yesterday", async () => {
  await renderDetail();
  await pressText("Eintrag hinzufügen");
  await pressText("Fütterung");

  await pressText("Gestern");
  await pressText("Speichern");

  expect(getLastPostBody().date).toBe(addCalendarDays(getToday(), -1));
});

test("an entry keeps the phone's date when it is sent days later", async () => {
  await renderDetail();
  jest.setSystemTime(new Date(2026, 6, 1, 0, 30));
  await enterWeight("1000");

  jest.setSystemTime(new Date(2026, 6, 3));
  apiMock.resetHistory();
  await act(flushOutbox);

  expect(getLastPostBody().date).toBe("2026-07-01");
});

test("a weight is parsed in German number format", async () => {
  await renderDetail();

  await enterWeight("1.012,5");

  expect(getLastPostBody().grams).toBe(1012.5);
});

test("a declined weight jump is not saved", async () => {
  const { dialogs } = await renderDetail();
  jest.mocked(dialogs.confirm).mockResolvedValue(false);

  await enterWeight("1600");

  expect(dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Stimmt das Gewicht?" }),
  );
  expect(outboxEntries$.peek()).toEqual([]);
});

test("a jump from a weight that is backdated before all others asks first", async () => {
  const { dialogs } = await renderDetail();
  jest.setSystemTime(new Date(2026, 5, 20, 12));

  await enterWeight("98", "Gestern");

  expect(dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringMatching(/^Von 98\sg auf 1\.000\sg/) }),
  );
});

test("an entry that the server refuses shows as not sent", async () => {
  await renderDetail();
  apiMock.onPost().reply(409, { code: "animal_read_only" });
  await enterWeight("1000");

  fireEvent.press(screen.getByRole("tab", { name: "Gewicht" }));

  expect(await screen.findByText("nicht gesendet")).toBeOnTheScreen();
});

test("a deleted entry is removed from the history", async () => {
  await renderDetail();
  apiMock
    .onDelete(`${animalUrl}/records/${feeding.id}`)
    .reply(200, { ...animal, recentRecords: [weight] });

  await pressText("Fütterungen");
  await pressText("2 × Ratte");
  await pressText("Eintrag löschen");

  expect(await screen.findByText("Noch keine Fütterung")).toBeOnTheScreen();
});
