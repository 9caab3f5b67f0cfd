import { createAnimal } from "@/testing/factories/animals";

import { listEnclosures, searchAnimals } from "../animal";

test.each(["kp-26-03", "kp 26 03", "KP2603"])("%j finds KP-26-03", (query) => {
  const animals = [createAnimal({ name: "KP-26-03" }), createAnimal({ name: "KP-26-04" })];

  expect(searchAnimals(animals, query)).toEqual([animals[0]]);
});

test("an enclosure of archived animals only is not listed", () => {
  expect(listEnclosures([createAnimal({ enclosure: "Rack A", archived: true })])).toEqual([]);
});
