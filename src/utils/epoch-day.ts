import { millisecondsInDay } from "date-fns/constants";

/** Returns the days since 1970 of a "YYYY-MM-DD" date, for arithmetic without time zones. */
export function convertToEpochDay(calendarDate: string): number {
  return Date.parse(calendarDate) / millisecondsInDay;
}

export function convertFromEpochDay(epochDay: number): string {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, "YYYY-MM-DD".length);
}
