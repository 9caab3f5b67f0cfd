import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Parses "YYYY-MM-DD" as local midnight. `new Date(text)` would read it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the local calendar date of `date` as "YYYY-MM-DD". */
export function serializeCalendarDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Returns the phone's current calendar date as "YYYY-MM-DD". */
export function getToday(): string {
  return serializeCalendarDate(new Date());
}

/** Limits a "YYYY-MM-DD" date to a range. Such strings sort in date order. */
export function clampCalendarDate(
  date: string,
  minimumDate?: string,
  maximumDate?: string,
): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
