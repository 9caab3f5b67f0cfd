import Joi from "joi";

import { i18n } from "@/i18n";
import { formatDecimal, formatPrice } from "@/utils/format-number";
import { parseDecimal, parsePriceCents } from "@/utils/parse-number";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_PRICE_CENTS = 100_000_000;

// Every schema is required unless its name says otherwise; `.allow("")` makes one optional.
// Price and decimal values stay strings, so that a form's values have one type throughout.

export const emailSchema = Joi.string().trim().lowercase().email({ tlds: false }).required();

export const passwordSchema = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .required();

export const postcodeSchema = Joi.string()
  .trim()
  .pattern(/^\d{5}$/)
  .required()
  .messages({ "string.pattern.base": "form.errors.postcode" });

export const priceSchema = Joi.string()
  .trim()
  .required()
  .custom((text: string, helpers) => {
    const cents = parsePriceCents(text);
    if (cents === null) return helpers.message({ custom: "form.errors.price" });
    if (cents > MAX_PRICE_CENTS) {
      return helpers.message(
        { custom: "form.errors.maximum" },
        { limit: formatPrice(MAX_PRICE_CENTS) },
      );
    }
    return text;
  });

export function createDecimalSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): Joi.StringSchema {
  return Joi.string()
    .trim()
    .required()
    .custom((text: string, helpers) => {
      const value = parseDecimal(text);
      if (value === null) return helpers.message({ custom: "form.errors.decimal" });
      if (value < min) {
        return helpers.message({ custom: "form.errors.minimum" }, { limit: formatDecimal(min) });
      }
      if (value > max) {
        return helpers.message({ custom: "form.errors.maximum" }, { limit: formatDecimal(max) });
      }
      return text;
    });
}

export function createRequiredTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).required();
}

export function createOptionalTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).allow("");
}

const MESSAGE_KEYS_BY_ERROR_TYPE: Record<string, string> = {
  "string.min": "form.errors.tooShort",
  "string.max": "form.errors.tooLong",
  "string.email": "form.errors.email",
  "number.min": "form.errors.minimum",
  "number.max": "form.errors.maximum",
  "array.min": "form.errors.tooFew",
  "array.max": "form.errors.tooMany",
};

function getMessageKey({ message, type, context }: Joi.ValidationErrorItem): string {
  // A schema overrides a message with a translation key: `.messages({ "any.only": "auth.x" })`.
  if (i18n.exists(message)) return message;
  const value: unknown = context?.value;
  if (value === "") return "form.errors.required";
  if (value === null || value === undefined) return "form.errors.selectionRequired";
  if (value === false) return "form.errors.confirmationRequired";
  return MESSAGE_KEYS_BY_ERROR_TYPE[type] ?? "form.errors.invalid";
}

function translateError(error: Joi.ValidationErrorItem, values: Record<string, unknown>): string {
  const rawLimit: unknown = error.context?.limit;
  const limit = Joi.isRef(rawLimit) ? values[rawLimit.key] : rawLimit;
  return i18n.t(getMessageKey(error), {
    defaultValue: error.message,
    limit: typeof limit === "number" ? formatDecimal(limit) : limit,
  });
}

/** Returns the normalised values, and the first translated error of each dotted field path. */
export function validateValues<Values extends Record<string, unknown>>(
  schema: Joi.ObjectSchema,
  values: Values,
): { values: Values; errors: Record<string, string> } {
  const result = schema.validate(values, { abortEarly: false, allowUnknown: true });
  const errors: Record<string, string> = {};
  for (const error of result.error?.details ?? []) {
    errors[error.path.join(".")] ??= translateError(error, values);
  }
  return { values: result.value as Values, errors };
}
