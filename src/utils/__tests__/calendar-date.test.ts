import { getToday, parseCalendarDate, serializeCalendarDate } from "@/utils/calendar-date";

afterEach(() => jest.useRealTimers());

it("takes today from the phone's time zone shortly after midnight", () => {
  jest.useFakeTimers({ now: new Date("2026-07-01T00:30:00+02:00") });

  expect(getToday()).toBe("2026-07-01");
});

it("parses a calendar date as local midnight", () => {
  expect(parseCalendarDate("2026-07-01")).toEqual(new Date(2026, 6, 1));
});

it.each(["2026-03-29", "2026-10-25"])("keeps the clock change date %s", (calendarDate) => {
  expect(serializeCalendarDate(parseCalendarDate(calendarDate))).toBe(calendarDate);
});
