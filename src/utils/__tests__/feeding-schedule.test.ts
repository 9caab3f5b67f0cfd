import type { AnimalSnapshot } from "@/api/generated";
import { createAnimal, createRecord } from "@/testing/factories/animals";

import { scheduleAnimal } from "../feeding-schedule";
import type { RecordItem } from "../records";

function getDaysUntilDueOnMarch10(
  overrides: Partial<AnimalSnapshot>,
  unsentRecords: RecordItem[] = [],
) {
  const animal = createAnimal({
    createdAt: "2026-03-01T10:00:00Z",
    feedingIntervalDays: 7,
    ...overrides,
  });
  return scheduleAnimal({ ...animal, isReadOnly: false }, unsentRecords, "2026-03-10").daysUntilDue;
}

function createFeeding(date: string, { refused = false } = {}) {
  return createRecord({ kind: "feeding", date, food: "Maus", count: 1, refused });
}

test("a never fed animal is due one interval after it was added", () => {
  expect(getDaysUntilDueOnMarch10({})).toBe(-2);
});

test("the day of adding is the phone's calendar date", () => {
  expect(getDaysUntilDueOnMarch10({ createdAt: "2026-02-28T23:30:00Z" })).toBe(-2);
});

test("the interval starts at the last feeding", () => {
  expect(getDaysUntilDueOnMarch10({ lastFedOn: "2026-03-03" })).toBe(0);
});

test("an unsent feeding counts as fed", () => {
  expect(getDaysUntilDueOnMarch10({}, [createFeeding("2026-03-10")])).toBe(7);
});

test("a refused feeding does not count as fed", () => {
  expect(getDaysUntilDueOnMarch10({}, [createFeeding("2026-03-10", { refused: true })])).toBe(-2);
});

test("a backdated feeding does not replace a later one", () => {
  expect(getDaysUntilDueOnMarch10({ lastFedOn: "2026-03-09" }, [createFeeding("2026-03-02")])).toBe(
    6,
  );
});

test.each([{ isBrumating: true }, { archived: true }, { feedingIntervalDays: null }])(
  "an animal with %j is never due",
  (overrides) => {
    expect(getDaysUntilDueOnMarch10(overrides)).toBeNull();
  },
);

test("the days of a brumation do not count as overdue", () => {
  expect(
    getDaysUntilDueOnMarch10({ lastFedOn: "2025-11-01", brumationEndedOn: "2026-03-10" }),
  ).toBe(0);
});
