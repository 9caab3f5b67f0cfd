import { createAnimal } from "@/testing/factories/animals";
import { validateValues } from "@/utils/validation";

import { animalSchema, convertToFormValues, convertToRequest } from "../animal-form-values";

test("only name and species are required", () => {
  const { errors } = validateValues(animalSchema, convertToFormValues());

  expect(Object.keys(errors)).toEqual(["name", "species"]);
});

test.each(["0", "366", "3,5", "oft"])(
  "the feeding interval %j is refused",
  (feedingIntervalDays) => {
    const values = { ...convertToFormValues(createAnimal()), feedingIntervalDays };

    expect(Object.keys(validateValues(animalSchema, values).errors)).toEqual([
      "feedingIntervalDays",
    ]);
  },
);

test("reopening and saving the form changes nothing", () => {
  const animal = createAnimal({
    subspecies: "regius",
    morph: "Pastel",
    birthDate: "2021-07-01",
    birthDatePrecision: "month",
    photoIds: ["photo"],
    enclosure: "Rack A",
    feedingIntervalDays: 14,
    origin: "acquired",
    acquisitionDate: "2021-12-05",
    marking: "276098",
    certificateNumber: "DE-1",
  });

  expect(animal).toMatchObject(convertToRequest(convertToFormValues(animal)));
});
