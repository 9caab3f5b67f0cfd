import type {
  AccessoryCategory,
  ListingDetail,
  ListingKind,
  Sex,
  SpeciesSummary,
  UpdateListingRequest,
} from "@/api/generated";
import { convertToFormPhotos, convertToMediaIds, type FormPhoto } from "@/hooks/media/form-photos";
import {
  convertToBirthDate,
  convertToBirthDateInput,
  type BirthDateInput,
} from "@/utils/birth-date-input";
import { formatPriceInput, parsePriceCents } from "@/utils/parse-number";

export type ListingFormValues = {
  kind: ListingKind;
  animalId: string | null;
  photos: FormPhoto[];
  title: string;
  accessoryCategory: AccessoryCategory | null;
  species: SpeciesSummary | null;
  subspecies: string;
  morph: string;
  sex: Sex | null;
  birthDate: BirthDateInput;
  certificateNumber: string;
  price: string;
  isNegotiable: boolean;
  postcode: string;
  description: string;
};

export const LISTING_FIELD_ALIASES = {
  photoIds: "photos",
  speciesId: "species",
  priceCents: "price",
};

export function createEmptyFormValues(postcode: string): ListingFormValues {
  return {
    kind: "animal",
    animalId: null,
    photos: [],
    title: "",
    accessoryCategory: null,
    species: null,
    subspecies: "",
    morph: "",
    sex: null,
    birthDate: convertToBirthDateInput(),
    certificateNumber: "",
    price: "",
    isNegotiable: false,
    postcode,
    description: "",
  };
}

export function convertToFormValues(listing: ListingDetail): ListingFormValues {
  return {
    kind: listing.kind,
    animalId: listing.animalId,
    photos: convertToFormPhotos(listing.photoIds),
    title: listing.title,
    accessoryCategory: listing.accessoryCategory,
    species: listing.species,
    subspecies: listing.subspecies ?? "",
    morph: listing.morph ?? "",
    sex: listing.sex,
    birthDate: convertToBirthDateInput(listing),
    certificateNumber: listing.ownerDetails?.certificateNumber ?? "",
    price: formatPriceInput(listing.priceCents),
    isNegotiable: listing.isNegotiable,
    postcode: listing.postcode,
    description: listing.description,
  };
}

/** Omits the fields of the other kind, because they are hidden and not validated. */
export function convertToRequestBody(values: ListingFormValues): UpdateListingRequest {
  const commonFields = {
    kind: values.kind,
    photoIds: convertToMediaIds(values.photos),
    title: values.title,
    priceCents: parsePriceCents(values.price),
    isNegotiable: values.isNegotiable,
    postcode: values.postcode || null,
    description: values.description,
  };
  if (values.kind === "accessory") {
    return { ...commonFields, accessoryCategory: values.accessoryCategory };
  }
  return {
    ...commonFields,
    ...convertToBirthDate(values.birthDate),
    animalId: values.animalId,
    speciesId: values.species?.id ?? null,
    subspecies: values.subspecies || null,
    morph: values.morph || null,
    sex: values.sex,
    certificateNumber: values.certificateNumber || null,
  };
}
