import { createListingDetail } from "@/testing/factories/listings";
import { validateValues } from "@/utils/validation";

import {
  convertToFormValues,
  convertToRequestBody,
  createEmptyFormValues,
} from "../listing-form-values";
import { draftSchema, listingSchema } from "../listing-schemas";

const EMPTY_VALUES = createEmptyFormValues("50667");

test("an unchanged form sends the stored values", () => {
  const listing = createListingDetail({
    priceCents: 125_050,
    postcode: "01067",
    photoIds: ["second", "first"],
    morph: "Pastel",
    birthDate: "2025-07-01",
    birthDatePrecision: "month",
  });

  const body = convertToRequestBody(convertToFormValues(listing));

  expect({ ...listing, certificateNumber: null }).toMatchObject(body);
});

test.each([
  ["1.250", 125_000],
  ["19,99", 1999],
  ["0", 0],
  ["", null],
])("the price %j is sent as %s", (price, priceCents) => {
  expect(convertToRequestBody({ ...EMPTY_VALUES, price })).toMatchObject({ priceCents });
});

test("an accessory sends no animal fields", () => {
  const body = convertToRequestBody({ ...EMPTY_VALUES, kind: "accessory", morph: "Pastel" });

  expect(body).not.toHaveProperty("morph");
});

test.each([
  ["animal", ["title", "species", "sex", "price"]],
  ["accessory", ["title", "accessoryCategory", "price"]],
])("publishing an %s requires %j", (kind, expectedFields) => {
  const { errors } = validateValues(listingSchema, { ...EMPTY_VALUES, kind });

  expect(Object.keys(errors)).toEqual(expectedFields);
});

test("a draft may be empty", () => {
  expect(validateValues(draftSchema, createEmptyFormValues("")).errors).toEqual({});
});
