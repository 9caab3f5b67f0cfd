import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { sub } from "date-fns/sub";
import Joi from "joi";

import type { DatePrecision } from "@/api/generated";
import { getToday, serializeCalendarDate } from "@/utils/calendar-date";

export const BIRTH_DATE_MODES = ["day", "month", "year", "age"] as const;

/** The value of a `BirthDateField`. Only the inputs of `mode` count. */
export type BirthDateInput = {
  mode: (typeof BIRTH_DATE_MODES)[number];
  date: string | null;
  month: string;
  year: string;
  ageYears: string;
  ageMonths: string;
};

type BirthDate = { birthDate: string | null; birthDatePrecision: DatePrecision | null };

const UNKNOWN_BIRTH_DATE: BirthDate = { birthDate: null, birthDatePrecision: null };

function createDigitsSchema(pattern: RegExp, messageKey: string): Joi.StringSchema {
  return Joi.string().trim().pattern(pattern).messages({ "string.pattern.base": messageKey });
}

function createBirthDate(date: Date, birthDatePrecision: DatePrecision): BirthDate {
  return { birthDate: serializeCalendarDate(date), birthDatePrecision };
}

/** Reads two digits, as in "NZ 07/25", as the latest such year that is not in the future. */
function parseYear(text: string): number {
  const year = Number(text);
  const currentYear = new Date().getFullYear();
  return year < 100 ? currentYear - ((currentYear - year) % 100) : year;
}

function refuseFuturePeriod(year: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  const { mode, month } = helpers.state.ancestors[0] as BirthDateInput;
  const period = `${parseYear(year)}-${mode === "month" ? month.padStart(2, "0") : ""}`;
  return period > getToday() ? helpers.message({ custom: "species.birthDate.inFuture" }) : year;
}

const monthSchema = createDigitsSchema(/^(0?[1-9]|1[0-2])$/, "species.birthDate.invalidMonth");
const yearSchema = createDigitsSchema(/^(19|2\d)?\d\d$/, "species.birthDate.invalidYear").custom(
  refuseFuturePeriod,
);
const ageSchema = createDigitsSchema(/^\d{1,2}$/, "species.birthDate.invalidAge").allow("");

/** Accepts empty inputs, which mean an unknown birth date. */
export const birthDateSchema = Joi.alternatives().conditional(".mode", {
  switch: [
    {
      is: "month",
      then: Joi.object({
        month: monthSchema.allow(""),
        year: yearSchema.when("month", { is: "", then: Joi.allow("") }),
      }),
    },
    { is: "year", then: Joi.object({ year: yearSchema.allow("") }) },
    { is: "age", then: Joi.object({ ageYears: ageSchema, ageMonths: ageSchema }) },
  ],
  otherwise: Joi.object(),
});

export function convertToBirthDateInput({
  birthDate,
  birthDatePrecision,
}: BirthDate = UNKNOWN_BIRTH_DATE): BirthDateInput {
  const [year = "", month = ""] = birthDate?.split("-") ?? [];
  return {
    mode: birthDatePrecision ?? "month",
    date: birthDatePrecision === "day" ? birthDate : null,
    month: birthDatePrecision === "year" ? "" : month,
    year,
    ageYears: "",
    ageMonths: "",
  };
}

function convertAgeToBirthDate({ ageYears, ageMonths }: BirthDateInput): BirthDate {
  const date = sub(new Date(), { years: Number(ageYears), months: Number(ageMonths) });
  if (ageMonths.trim()) return createBirthDate(startOfMonth(date), "month");
  if (ageYears.trim()) return createBirthDate(startOfYear(date), "year");
  return UNKNOWN_BIRTH_DATE;
}

/** Returns the API's fields for an `input` that `birthDateSchema` accepts. */
export function convertToBirthDate(input: BirthDateInput): BirthDate {
  const { mode, date, month, year } = input;
  if (mode === "age") return convertAgeToBirthDate(input);
  if (mode === "day")
    return date ? { birthDate: date, birthDatePrecision: mode } : UNKNOWN_BIRTH_DATE;
  if (!year.trim()) return UNKNOWN_BIRTH_DATE;
  if (mode === "year" || !month.trim())
    return createBirthDate(new Date(parseYear(year), 0), "year");
  return createBirthDate(new Date(parseYear(year), Number(month) - 1), "month");
}
