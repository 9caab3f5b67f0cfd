import { removeSnapshots, saveSnapshots } from "@/state/animal-snapshots";
import { createAnimal } from "@/testing/factories/animals";
import { validateValues } from "@/utils/validation";

import {
  convertToFormValues,
  convertToRequest,
  createAnimalSchema,
  createEnclosureSchema,
} from "../animal-form-values";

test("only name and species are required", () => {
  const { errors } = validateValues(createAnimalSchema(), convertToFormValues());

  expect(Object.keys(errors)).toEqual(["name", "species"]);
});

test.each(["0", "366", "3,5", "oft"])(
  "the feeding interval %j is refused",
  (feedingIntervalDays) => {
    const values = { ...convertToFormValues(createAnimal()), feedingIntervalDays };

    expect(Object.keys(validateValues(createAnimalSchema(), values).errors)).toEqual([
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

describe("with an animal in Rack A", () => {
  const animal = createAnimal({ enclosure: "Rack A" });
  beforeEach(() => saveSnapshots([animal]));
  afterEach(() => removeSnapshots(() => true));

  test.each(["rack a", " RackA ", "Rack  A"])("%j is the same enclosure", (text) => {
    expect(createEnclosureSchema().validate(text).value).toBe("Rack A");
  });

  test("its own form can change the spelling", () => {
    expect(createEnclosureSchema([animal.id]).validate("RACK A").value).toBe("RACK A");
  });
});
