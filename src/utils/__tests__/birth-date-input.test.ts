import Joi from "joi";

import {
  birthDateSchema,
  convertToBirthDate,
  convertToBirthDateInput,
  type BirthDateInput,
} from "../birth-date-input";
import { validateValues } from "../validation";

function createInput(overrides: Partial<BirthDateInput>) {
  return { ...convertToBirthDateInput(), ...overrides };
}

function getErrors(overrides: Partial<BirthDateInput>) {
  const schema = Joi.object({ birthDate: birthDateSchema });
  return validateValues(schema, { birthDate: createInput(overrides) }).errors;
}

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 31) }));

test.each([
  [{ mode: "day", date: "2025-07-14" }, "2025-07-14", "day"],
  [{ mode: "month", month: " 7", year: "2025 " }, "2025-07-01", "month"],
  [{ mode: "month", month: "07", year: "25" }, "2025-07-01", "month"],
  [{ mode: "month", month: " ", year: "2025" }, "2025-01-01", "year"],
  [{ mode: "year", year: "27" }, "2027-01-01", "year"],
  [{ mode: "year", year: "98" }, "1998-01-01", "year"],
  [{ mode: "year", month: "7", year: "2025" }, "2025-01-01", "year"],
  [{ mode: "age", ageMonths: "1" }, "2027-02-01", "month"],
  [{ mode: "age", ageYears: "1", ageMonths: "6" }, "2025-09-01", "month"],
  [{ mode: "age", ageYears: "5" }, "2022-01-01", "year"],
] as const)("%j becomes %s with the precision %s", (input, birthDate, birthDatePrecision) => {
  expect(getErrors(input)).toEqual({});
  expect(convertToBirthDate(createInput(input))).toEqual({ birthDate, birthDatePrecision });
});

test.each(["day", "month", "year", "age"] as const)("an empty %s means an unknown date", (mode) => {
  expect(getErrors({ mode })).toEqual({});
  expect(convertToBirthDate(createInput({ mode })).birthDate).toBeNull();
});

test.each([
  { birthDate: "2025-07-14", birthDatePrecision: "day" },
  { birthDate: "2025-07-01", birthDatePrecision: "month" },
  { birthDate: "2025-01-01", birthDatePrecision: "year" },
] as const)("a date with the precision $birthDatePrecision survives a round trip", (stored) => {
  expect(convertToBirthDate(convertToBirthDateInput(stored))).toEqual(stored);
});

test("the current month is not in the future", () => {
  expect(getErrors({ mode: "month", month: "3", year: "2027" })).toEqual({});
});

test.each([
  [{ mode: "month", month: "7" }, "year", "Bitte füll dieses Feld aus."],
  [{ mode: "month", month: "13", year: "2025" }, "month", "Gib einen Monat von 1 bis 12 ein."],
  [{ mode: "month", month: "4", year: "2027" }, "year", "Das liegt in der Zukunft."],
  [{ mode: "year", year: "225" }, "year", "Gib ein Jahr wie 2025 ein."],
  [{ mode: "age", ageYears: "1,5" }, "ageYears", "Gib eine ganze Zahl bis 99 ein."],
] as const)("%j has an error in %s", (input, name, message) => {
  expect(getErrors(input)).toEqual({ [`birthDate.${name}`]: message });
});
