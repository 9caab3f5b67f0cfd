import { sumPortions } from "../foods";

test("portions of one food add up regardless of letter case", () => {
  const portions = [
    { food: "Maus", count: 2 },
    { food: "maus", count: 1 },
  ];

  expect(sumPortions(portions)).toEqual([{ food: "Maus", count: 3 }]);
});
