import Joi from "joi";

import type { RecordKind } from "@/api/generated";
import { getToday } from "@/utils/calendar-date";
import type { Portion } from "@/utils/foods";
import { formatDecimalInput, parseDecimal } from "@/utils/parse-number";
import type { RecordContent } from "@/utils/records";
import { createDecimalSchema, createRequiredTextSchema } from "@/utils/validation";

export const MAX_DIARY_LENGTH = 5000;
const MAX_FOOD_LENGTH = 100;
const MIN_GRAMS = 0.01;
const MAX_GRAMS = 500_000;

export const EMPTY_PORTION: Portion = { food: "", count: 1 };

/** The fields of all kinds. A form shows and validates only those of its own kind. */
export type RecordFormValues = Portion & {
  date: string;
  refused: boolean;
  grams: string;
  complete: boolean;
  text: string;
};

export const portionSchema = Joi.object({ food: createRequiredTextSchema(MAX_FOOD_LENGTH) });

export const SCHEMAS_BY_KIND: Record<RecordKind, Joi.ObjectSchema> = {
  feeding: portionSchema,
  weight: Joi.object({ grams: createDecimalSchema({ min: MIN_GRAMS, max: MAX_GRAMS }) }),
  shedding: Joi.object(),
  diary: Joi.object({ text: createRequiredTextSchema(MAX_DIARY_LENGTH) }),
};

export function createDefaultValues(portion: Portion | null): RecordFormValues {
  return {
    ...(portion ?? EMPTY_PORTION),
    date: getToday(),
    refused: false,
    grams: "",
    complete: true,
    text: "",
  };
}

export function convertToFormValues(record: RecordContent): RecordFormValues {
  const grams = record.kind === "weight" ? formatDecimalInput(record.grams) : "";
  return { ...createDefaultValues(null), ...record, grams };
}

/** `values` must have passed the schema of `kind`. */
export function convertToContent(kind: RecordKind, values: RecordFormValues): RecordContent {
  const { date, food, count, refused, grams, complete, text } = values;
  switch (kind) {
    case "feeding":
      return { kind, date, food, count, refused };
    case "weight":
      return { kind, date, grams: Number(parseDecimal(grams)) };
    case "shedding":
      return { kind, date, complete };
    case "diary":
      return { kind, date, text };
  }
}
