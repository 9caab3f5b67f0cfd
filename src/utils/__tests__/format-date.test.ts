import { i18n } from "@/i18n";
import {
  formatAge,
  formatBirthDate,
  formatCalendarDate,
  formatDayLabel,
  formatRelativeDay,
  formatRelativeTime,
  formatTime,
} from "@/utils/format-date";

const NOW = new Date("2027-01-08T12:00:00+01:00");

beforeEach(() => i18n.changeLanguage("de"));

it.each([
  ["de", "5. Jan. 2027"],
  ["en", "5 Jan 2027"],
])("formats a calendar date in %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCalendarDate("2027-01-05")).toBe(expected);
});

it("shows an instant in local time", () => {
  expect(formatTime("2027-01-05T13:02:00Z")).toBe("14:02");
});

it.each([
  ["day", "1. Juli 2026"],
  ["month", "Juli 2026"],
  ["year", "2026"],
] as const)("shows a birth date with %s precision as %s", (precision, expected) => {
  expect(formatBirthDate("2026-07-01", precision)).toBe(expected);
});

it.each([
  ["2027-01-07", "day", "1 Tag"],
  ["2026-12-15", "day", "3 Wochen"],
  ["2026-05-01", "day", "8 Monate"],
  ["2021-06-01", "day", "5 Jahre"],
  ["2027-01-01", "month", "unter 1 Monat"],
  ["2026-12-01", "month", "1 Monat"],
  ["2027-01-01", "year", "unter 1 Jahr"],
  ["2024-01-01", "year", "ca. 3 Jahre"],
] as const)("gives the age since %s with %s precision as %s", (birthDate, precision, expected) => {
  expect(formatAge(birthDate, precision, NOW)).toBe(expected);
});

it.each([
  ["2027-01-08", "heute"],
  ["2027-01-07", "gestern"],
  ["2027-01-02", "vor 6 Tagen"],
  ["2026-12-01", "vor 5 Wochen"],
])("describes the date %s as %s", (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toBe(expected);
});

it.each([
  ["2027-01-08T10:55:00Z", "vor 5 Min."],
  ["2027-01-08T08:00:00Z", "vor 3 Std."],
  ["2027-01-07T08:00:00Z", "gestern"],
])("describes the instant %s as %s", (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it("treats an instant ahead of the phone's clock as just now", () => {
  expect(formatRelativeTime("2027-01-08T11:03:00Z", NOW)).toBe("gerade eben");
});

it.each([
  ["2027-01-07T23:30:00Z", "Heute"],
  ["2027-01-07T22:30:00Z", "Gestern"],
  ["2027-01-04", "Montag"],
  ["2027-01-01", "1. Januar"],
  ["2026-12-24", "24. Dez. 2026"],
])("labels the day of %s as %s", (value, expected) => {
  expect(formatDayLabel(value, NOW)).toBe(expected);
});
