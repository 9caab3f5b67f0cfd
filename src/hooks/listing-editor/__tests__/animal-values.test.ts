import type { AnimalSnapshot } from "@/api/generated";
import { convertToFormPhotos, convertToMediaIds } from "@/hooks/media/form-photos";
import { createAnimal } from "@/testing/factories/animals";

import { applyAnimal } from "../animal-values";
import { convertToRequestBody, createEmptyFormValues } from "../listing-form-values";

const EMPTY_VALUES = createEmptyFormValues("53111");

function createOwnAnimal(overrides: Partial<AnimalSnapshot>) {
  return { ...createAnimal(overrides), isReadOnly: false };
}

test("the listing copies the profile's data", () => {
  const fields = {
    subspecies: "occidentalis",
    morph: "Hypo",
    sex: "male",
    birthDate: "2024-06-01",
    birthDatePrecision: "month",
    certificateNumber: "DE-1",
    photoIds: ["a", "b"],
  } satisfies Partial<AnimalSnapshot>;
  const animal = createOwnAnimal(fields);

  const values = applyAnimal(EMPTY_VALUES, { animal, photoLimit: 5 });

  expect(convertToRequestBody(values)).toMatchObject({
    ...fields,
    animalId: animal.id,
    title: "Hypo",
  });
});

test("a typed title stays", () => {
  const animal = createOwnAnimal({ morph: "Clown" });

  const values = applyAnimal({ ...EMPTY_VALUES, title: "Eigene NZ" }, { animal, photoLimit: 5 });

  expect(values.title).toBe("Eigene NZ");
});

test("profile photos fill only the slots that the listing's own photos leave", () => {
  const animal = createOwnAnimal({ photoIds: ["a", "b", "c"] });
  const photos = convertToFormPhotos(["own"]);

  const values = applyAnimal({ ...EMPTY_VALUES, photos }, { animal, photoLimit: 3 });

  expect(convertToMediaIds(values.photos)).toEqual(["a", "b", "own"]);
});

test("another animal replaces the previous animal's title and photos", () => {
  const previousAnimal = createOwnAnimal({ morph: "Clown", photoIds: ["a"] });
  const animal = createOwnAnimal({ morph: "Pastel", photoIds: ["b"] });
  const previousValues = applyAnimal(EMPTY_VALUES, { animal: previousAnimal, photoLimit: 5 });

  const values = applyAnimal(previousValues, { animal, previousAnimal, photoLimit: 5 });

  expect(convertToRequestBody(values)).toMatchObject({ title: "Pastel", photoIds: ["b"] });
});
