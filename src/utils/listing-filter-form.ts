import Joi from "joi";

import type { ListingFilters } from "@/utils/listing-filters";
import { formatPriceInput, parsePriceCents } from "@/utils/parse-number";
import { postcodeSchema, priceSchema } from "@/utils/validation";

export type FilterFormValues = Omit<
  ListingFilters,
  "minPriceCents" | "maxPriceCents" | "postcode"
> & {
  minPrice: string;
  maxPrice: string;
  postcode: string;
};

function validatePriceOrder(
  maxPrice: string,
  helpers: Joi.CustomHelpers,
): string | Joi.ErrorReport {
  const [{ minPrice }] = helpers.state.ancestors as [FilterFormValues];
  const isOrdered = (parsePriceCents(minPrice) ?? 0) <= (parsePriceCents(maxPrice) ?? Infinity);
  return isOrdered ? maxPrice : helpers.message({ custom: "market.filter.priceOrder" });
}

export const filterFormSchema = Joi.object({
  minPrice: priceSchema.allow(""),
  maxPrice: priceSchema.allow("").custom(validatePriceOrder),
  postcode: postcodeSchema.allow(""),
});

export function createFilterFormValues(
  { minPriceCents, maxPriceCents, postcode, ...filters }: ListingFilters,
  profilePostcode: string,
): FilterFormValues {
  return {
    ...filters,
    minPrice: formatPriceInput(minPriceCents),
    maxPrice: formatPriceInput(maxPriceCents),
    postcode: postcode ?? profilePostcode,
  };
}

export function parseFilterFormValues(
  { minPrice, maxPrice, ...values }: FilterFormValues,
  profilePostcode: string,
): ListingFilters {
  const postcode = values.postcode.trim();
  return {
    ...values,
    minPriceCents: parsePriceCents(minPrice),
    maxPriceCents: parsePriceCents(maxPrice),
    postcode: postcode === "" || postcode === profilePostcode ? null : postcode,
  };
}
