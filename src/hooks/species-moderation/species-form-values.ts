import Joi from "joi";

import type { ManagedSpecies, SpeciesContent, SpeciesGroup } from "@/api/generated";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

const MAX_NAME_LENGTH = 100;
const MAX_TAXON_KEY_LENGTH = 200;
const SCIENTIFIC_NAME_PATTERN = /^[A-Z][a-z]+( [a-z]+){1,2}$/;

type TextFieldName = "synonyms" | "tradeNames" | "popularityRank" | "incubMinDays" | "incubMaxDays";

export type SpeciesFormValues = Omit<SpeciesContent, TextFieldName | "group"> &
  Record<TextFieldName, string> & { group: SpeciesGroup | null };

const EMPTY_SPECIES_VALUES: SpeciesFormValues = {
  scientificName: "",
  germanName: "",
  englishName: "",
  group: null,
  taxonKey: "",
  synonyms: "",
  tradeNames: "",
  popularityRank: "",
  reproductionMode: "egg_laying",
  incubMinDays: "",
  incubMaxDays: "",
  euAnnex: null,
  isNationallyProtected: false,
  isReportingExempt: false,
  tradeProhibitionBasis: null,
  isDangerous: false,
  legalStatusCheckedOn: null,
};

const optionalIntegerSchema = Joi.string()
  .trim()
  .pattern(/^\d+$/)
  .allow("")
  .messages({ "string.pattern.base": "speciesModeration.form.integer" });

export const speciesSchema = Joi.object({
  scientificName: createRequiredTextSchema(MAX_NAME_LENGTH),
  germanName: createRequiredTextSchema(MAX_NAME_LENGTH),
  englishName: createRequiredTextSchema(MAX_NAME_LENGTH),
  group: Joi.string().required(),
  taxonKey: createOptionalTextSchema(MAX_TAXON_KEY_LENGTH),
  popularityRank: optionalIntegerSchema,
  incubMinDays: Joi.when("reproductionMode", { is: "egg_laying", then: optionalIntegerSchema }),
  incubMaxDays: Joi.when("reproductionMode", { is: "egg_laying", then: optionalIntegerSchema }),
});

export function createNewSpeciesValues(requestedName = ""): SpeciesFormValues {
  return SCIENTIFIC_NAME_PATTERN.test(requestedName)
    ? { ...EMPTY_SPECIES_VALUES, scientificName: requestedName }
    : { ...EMPTY_SPECIES_VALUES, germanName: requestedName };
}

export function convertToFormValues(species: ManagedSpecies): SpeciesFormValues {
  return {
    ...species,
    synonyms: species.synonyms.join("\n"),
    tradeNames: species.tradeNames.join("\n"),
    popularityRank: String(species.popularityRank),
    incubMinDays: String(species.incubMinDays ?? ""),
    incubMaxDays: String(species.incubMaxDays ?? ""),
  };
}

function parseNames(text: string): string[] {
  const names = text.split(/[\n,;]/).map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export function convertToContent(values: SpeciesFormValues, group: SpeciesGroup): SpeciesContent {
  const parseDays = (text: string) =>
    text && values.reproductionMode === "egg_laying" ? Number(text) : null;

  return {
    ...values,
    group,
    synonyms: parseNames(values.synonyms),
    tradeNames: parseNames(values.tradeNames),
    popularityRank: values.popularityRank ? Number(values.popularityRank) : undefined,
    incubMinDays: parseDays(values.incubMinDays),
    incubMaxDays: parseDays(values.incubMaxDays),
  };
}
