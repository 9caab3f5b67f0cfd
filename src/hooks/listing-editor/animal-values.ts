import { convertToFormPhotos, type FormPhoto } from "@/hooks/media/form-photos";
import { getAnimalSpeciesName, type OwnAnimal } from "@/utils/animal";
import { convertToBirthDateInput } from "@/utils/birth-date-input";

import type { ListingFormValues } from "./listing-form-values";

type AnimalChange = {
  animal: OwnAnimal;
  /** The animal that `values` described so far. */
  previousAnimal?: OwnAnimal;
  photoLimit: number;
};

function suggestTitle(animal: OwnAnimal): string {
  return animal.morph ?? getAnimalSpeciesName(animal);
}

function replaceProfilePhotos(
  photos: FormPhoto[],
  { animal, previousAnimal, photoLimit }: AnimalChange,
): FormPhoto[] {
  const profilePhotoIds = [...animal.photoIds, ...(previousAnimal?.photoIds ?? [])];
  const otherPhotos = photos.filter(
    (photo) => photo.status !== "uploaded" || !profilePhotoIds.includes(photo.mediaId),
  );
  const freeSlotCount = Math.max(0, photoLimit - otherPhotos.length);
  return [...convertToFormPhotos(animal.photoIds.slice(0, freeSlotCount)), ...otherPhotos];
}

/** Links a profile and takes over its data. A typed title and the listing's own photos stay. */
export function applyAnimal(values: ListingFormValues, change: AnimalChange): ListingFormValues {
  const { animal, previousAnimal } = change;
  const title = values.title.trim();
  const isTitleReplaceable = !title || (previousAnimal && title === suggestTitle(previousAnimal));

  return {
    ...values,
    animalId: animal.id,
    title: isTitleReplaceable ? suggestTitle(animal) : values.title,
    photos: replaceProfilePhotos(values.photos, change),
    species: animal.species,
    subspecies: animal.subspecies ?? "",
    morph: animal.morph ?? "",
    sex: animal.sex,
    birthDate: convertToBirthDateInput(animal),
    certificateNumber: animal.certificateNumber ?? "",
  };
}
