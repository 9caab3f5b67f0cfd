import { getMeanIntervalDays } from "../records";

function createRecords(...dates: string[]) {
  return dates.map((date) => ({ date }));
}

test("the mean interval is rounded to whole days", () => {
  expect(getMeanIntervalDays(createRecords("2026-03-22", "2026-03-08", "2026-03-01"))).toBe(11);
});

test("records of one day count once in the mean interval", () => {
  expect(getMeanIntervalDays(createRecords("2026-03-08", "2026-03-08", "2026-03-01"))).toBe(7);
});

test("a single day has no mean interval", () => {
  expect(getMeanIntervalDays(createRecords("2026-03-08"))).toBeNull();
});
