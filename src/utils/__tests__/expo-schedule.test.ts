import {
  formatExpoCountdown,
  formatExpoDates,
  formatExpoOpeningTimes,
  parseTimeInput,
} from "../expo-schedule";

const WEEKEND = { date: "2027-03-13", endDate: "2027-03-14" };

test.each([
  ["9", "09:00"],
  ["16", "16:00"],
  ["9.30", "09:30"],
  ["930", "09:30"],
  [" 10:00 Uhr ", "10:00"],
  ["24", null],
  ["9:3", null],
  ["10:60", null],
])("the typed time %j is %j", (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

test("an expo of several days names its first and last day", () => {
  expect(formatExpoDates(WEEKEND)).toBe("13. März – 14. März 2027");
});

test.each([
  ["2027-03-01T12:00", "In 12 Tagen"],
  ["2027-03-12T23:59", "Morgen"],
  ["2027-03-14T09:00", "Heute"],
])("the countdown at %s is %s", (now, expected) => {
  expect(formatExpoCountdown(WEEKEND, new Date(now))).toBe(expected);
});

test.each([
  ["10:00:00", "Samstag–Sonntag, 10–16\u00a0Uhr"],
  ["09:30:00", "Samstag–Sonntag, 9:30–16:00\u00a0Uhr"],
])("the opening times from %s are %s", (opensAt, expected) => {
  expect(formatExpoOpeningTimes({ ...WEEKEND, opensAt, closesAt: "16:00:00" })).toBe(expected);
});
