import { createAnimal } from "@/testing/factories/animals";

import { haveSameSpecies, listEnclosures, searchAnimals } from "../animal";

test.each(["kp-26-03", "kp 26 03", "KP2603"])("%j finds KP-26-03", (query) => {
  const animals = [createAnimal({ name: "KP-26-03" }), createAnimal({ name: "KP-26-04" })];

  expect(searchAnimals(animals, query)).toEqual([animals[0]]);
});

test("an enclosure of archived animals only is not listed", () => {
  expect(listEnclosures([createAnimal({ enclosure: "Rack A", archived: true })])).toEqual([]);
});

test.each([
  ["taubwaran", true],
  ["Brückenechse", false],
])("the typed species %j matching Taubwaran is %j", (customSpeciesName, expected) => {
  const animal = createAnimal({ speciesId: null, species: null, customSpeciesName: "Taubwaran" });

  expect(haveSameSpecies(animal, { ...animal, customSpeciesName })).toBe(expected);
});
