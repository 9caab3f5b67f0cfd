import Joi from "joi";

import type { AnimalOrigin, AnimalProfile, CreateAnimalRequest, Sex } from "@/api/generated";
import {
  convertToFormPhotos,
  convertToMediaIds,
  photosSchema,
  type FormPhoto,
} from "@/hooks/media/form-photos";
import { animalSnapshots$ } from "@/state/animal-snapshots";
import type { SpeciesSelection } from "@/state/species-picker";
import {
  birthDateSchema,
  convertToBirthDate,
  convertToBirthDateInput,
  type BirthDateInput,
} from "@/utils/birth-date-input";
import {
  createDecimalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/utils/validation";

export const MAX_ANIMAL_PHOTO_COUNT = 10;
const MAX_TEXT_LENGTH = 100;
const MAX_FEEDING_INTERVAL_DAYS = 365;

export type AnimalFormValues = {
  photos: FormPhoto[];
  name: string;
  species: SpeciesSelection | null;
  subspecies: string;
  morph: string;
  sex: Sex;
  birthDate: BirthDateInput;
  enclosure: string;
  feedingIntervalDays: string;
  isBrumating: boolean;
  origin: AnimalOrigin | null;
  acquisitionDate: string | null;
  marking: string;
  certificateNumber: string;
};

const optionalTextSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);

export const feedingIntervalSchema = createDecimalSchema({ min: 1, max: MAX_FEEDING_INTERVAL_DAYS })
  .pattern(/^\d+$/)
  .allow("")
  .messages({ "string.pattern.base": "animals.form.invalidInterval" });

/** Converts "rack a" to "Rack A" if an animal other than `editedAnimalIds` has that enclosure. */
export function createEnclosureSchema(editedAnimalIds: string[] = []): Joi.StringSchema {
  const normalizeName = (name: string | null) => name?.toLowerCase().replace(/\s/g, "");
  return optionalTextSchema.custom((text: string) => {
    const match = animalSnapshots$
      .peek()
      .find(
        ({ id, enclosure }) =>
          normalizeName(enclosure) === normalizeName(text) && !editedAnimalIds.includes(id),
      );
    return match?.enclosure ?? text;
  });
}

export function createAnimalSchema(editedAnimal?: AnimalProfile): Joi.ObjectSchema {
  return Joi.object({
    photos: photosSchema,
    name: createRequiredTextSchema(MAX_TEXT_LENGTH),
    species: Joi.any().invalid(null),
    subspecies: optionalTextSchema,
    morph: optionalTextSchema,
    birthDate: birthDateSchema,
    enclosure: createEnclosureSchema(editedAnimal && [editedAnimal.id]),
    feedingIntervalDays: feedingIntervalSchema,
    marking: optionalTextSchema,
    certificateNumber: optionalTextSchema,
  });
}

export function convertToFormValues(animal?: AnimalProfile): AnimalFormValues {
  return {
    photos: convertToFormPhotos(animal?.photoIds ?? []),
    name: animal?.name ?? "",
    species: animal?.species ?? animal?.customSpeciesName ?? null,
    subspecies: animal?.subspecies ?? "",
    morph: animal?.morph ?? "",
    sex: animal?.sex ?? "unknown",
    birthDate: convertToBirthDateInput(animal),
    enclosure: animal?.enclosure ?? "",
    feedingIntervalDays: String(animal?.feedingIntervalDays ?? ""),
    isBrumating: animal?.isBrumating ?? false,
    origin: animal?.origin ?? null,
    acquisitionDate: animal?.acquisitionDate ?? null,
    marking: animal?.marking ?? "",
    certificateNumber: animal?.certificateNumber ?? "",
  };
}

/** The values of a new animal that shares its species, origin and husbandry with `template`. */
export function createValuesFromTemplate(template?: AnimalProfile): AnimalFormValues {
  const { species, subspecies, enclosure, feedingIntervalDays, origin } =
    convertToFormValues(template);
  return { ...convertToFormValues(), species, subspecies, enclosure, feedingIntervalDays, origin };
}

/** `text` must have passed `feedingIntervalSchema`. */
export function parseFeedingInterval(text: string): number | null {
  return text === "" ? null : Number(text);
}

export function convertToRequest({
  photos,
  species,
  birthDate,
  feedingIntervalDays,
  ...values
}: AnimalFormValues): Omit<CreateAnimalRequest, "clientId"> {
  const isTypedName = typeof species === "string";
  return {
    ...values,
    ...convertToBirthDate(birthDate),
    photoIds: convertToMediaIds(photos),
    speciesId: isTypedName ? null : species?.id,
    customSpeciesName: isTypedName ? species : null,
    feedingIntervalDays: parseFeedingInterval(feedingIntervalDays),
  };
}
