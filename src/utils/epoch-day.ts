import { millisecondsInDay } from "date-fns/constants";

/** Returns the days since 1970 of a "YYYY-MM-DD" date, for arithmetic without time zones. */
export function convertToEpochDay(calendarDate: string): number {
  return Date.parse(calendarDate) / millisecondsInDay;
}

function convertFromEpochDay(epochDay: number): string {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, "YYYY-MM-DD".length);
}

export function countDays(startDate: string, endDate: string): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return convertFromEpochDay(convertToEpochDay(calendarDate) + dayCount);
}
