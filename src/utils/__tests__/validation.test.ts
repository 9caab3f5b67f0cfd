import Joi from "joi";

import {
  createDecimalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  passwordSchema,
  postcodeSchema,
  priceSchema,
  validateValues,
} from "@/utils/validation";

function validateField(schema: Joi.Schema, value: unknown) {
  const { values, errors } = validateValues(Joi.object({ field: schema }), { field: value });
  return { value: values.field, error: errors.field };
}

it("trims and lower-cases an e-mail address", () => {
  expect(validateField(emailSchema, " Mia@Example.DE ")).toEqual({ value: "mia@example.de" });
});

it("rejects an e-mail address without a domain", () => {
  expect(validateField(emailSchema, "mia@").error).toMatch("E-Mail-Adresse");
});

it("keeps the spaces of a password", () => {
  expect(validateField(passwordSchema, " geheim 123 ")).toEqual({ value: " geheim 123 " });
});

it("keeps the leading zero of a postcode", () => {
  expect(validateField(postcodeSchema, " 01067 ")).toEqual({ value: "01067" });
});

it("rejects a postcode of four digits", () => {
  expect(validateField(postcodeSchema, "1067").error).toBe("Eine Postleitzahl hat fünf Ziffern.");
});

it("names the cause of an ambiguous price", () => {
  expect(validateField(priceSchema, "1,250").error).toMatch("höchstens zwei Nachkommastellen");
});

it("names the maximum price", () => {
  expect(validateField(priceSchema, "1.000.000,01").error).toMatch("1.000.000\u00A0€");
});

it("names the minimum of a decimal", () => {
  expect(validateField(createDecimalSchema({ min: 0.1, max: 100 }), "0").error).toMatch(
    "mindestens 0,1",
  );
});

it("treats blank required text as missing", () => {
  expect(validateField(createRequiredTextSchema(10), "  ").error).toBe(
    "Bitte füll dieses Feld aus.",
  );
});

it("accepts blank optional text", () => {
  expect(validateField(createOptionalTextSchema(10), "  ")).toEqual({ value: "" });
});

it("names the value of a limit that refers to another field", () => {
  const schema = Joi.object({ eggs: Joi.number(), fertile: Joi.number().max(Joi.ref("eggs")) });

  expect(validateValues(schema, { eggs: 4, fertile: 5 }).errors.fertile).toMatch("höchstens 4");
});
