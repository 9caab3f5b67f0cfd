import Joi from "joi";

import type { ListingKind } from "@/api/generated";
import { photosSchema } from "@/hooks/media/form-photos";
import { birthDateSchema } from "@/utils/birth-date-input";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  postcodeSchema,
  priceSchema,
} from "@/utils/validation";

const MAX_SHORT_TEXT_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 5000;

const optionalTextSchema = createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH);

function restrictToKind(kind: ListingKind, schema: Joi.Schema): Joi.Schema {
  return Joi.alternatives().conditional("kind", { is: kind, then: schema, otherwise: Joi.any() });
}

export const listingSchema = Joi.object({
  photos: photosSchema,
  title: createRequiredTextSchema(MAX_SHORT_TEXT_LENGTH),
  accessoryCategory: restrictToKind("accessory", Joi.string()),
  species: restrictToKind("animal", Joi.object()),
  certificateNumber: restrictToKind("animal", optionalTextSchema),
  subspecies: restrictToKind("animal", optionalTextSchema),
  morph: restrictToKind("animal", optionalTextSchema),
  sex: restrictToKind("animal", Joi.string()),
  birthDate: restrictToKind("animal", birthDateSchema),
  price: priceSchema,
  postcode: postcodeSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

/** A draft may lack any field, but what it holds must be valid. */
export const draftSchema = listingSchema.fork(
  ["title", "accessoryCategory", "species", "sex", "price", "postcode"],
  (schema) => schema.allow("", null),
);
