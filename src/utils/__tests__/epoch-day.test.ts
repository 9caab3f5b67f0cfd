import { countDays } from "../epoch-day";

test("the change to summer time loses no day", () => {
  expect(countDays("2026-03-28", "2026-03-30")).toBe(2);
});
