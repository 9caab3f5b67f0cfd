import { formatCountdown, getHatchProgress } from "../hatch-progress";

const LAID_DATE = "2026-06-01";
const HATCH_WINDOW = { start: "2026-07-26", end: "2026-08-05" };

test.each([
  ["2026-07-14", "noch 12–22 Tage"],
  ["2026-07-25", "noch 1–11 Tage"],
  ["2026-07-26", "Schlupf jederzeit"],
  ["2026-08-05", "Schlupf jederzeit"],
  ["2026-08-06", "1 Tag überfällig"],
])("the countdown on %s is %s", (today, expectedText) => {
  expect(formatCountdown(HATCH_WINDOW, today)).toBe(expectedText);
});

test.each([
  ["2026-05-31", 0],
  ["2026-06-14", 0.2],
  ["2026-09-01", 1],
])("the progress on %s is %s", (today, expectedFraction) => {
  expect(getHatchProgress(LAID_DATE, HATCH_WINDOW, today).elapsed).toBe(expectedFraction);
});

test("a window that ends on the day of laying has a finite progress", () => {
  const hatchWindow = { start: LAID_DATE, end: LAID_DATE };

  expect(getHatchProgress(LAID_DATE, hatchWindow, LAID_DATE)).toEqual({
    elapsed: 0,
    windowStart: 0,
  });
});
