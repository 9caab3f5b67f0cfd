import { isWeightJump, scaleChart } from "../weights";

test("the distance between points follows their dates", () => {
  const { positions } = scaleChart([
    { date: "2026-03-21", grams: 100 },
    { date: "2026-03-22", grams: 110 },
    { date: "2026-03-31", grams: 120 },
  ]);

  expect(positions.map(({ x }) => x)).toEqual([0, 0.1, 1]);
});

test("a single weight is drawn in the center", () => {
  expect(scaleChart([{ date: "2026-03-01", grams: 100 }]).positions).toEqual([{ x: 0.5, y: 0.5 }]);
});

test("equal weights are drawn as a level line", () => {
  const { positions } = scaleChart([
    { date: "2026-03-01", grams: 100 },
    { date: "2026-04-01", grams: 100 },
  ]);

  expect(positions.map(({ y }) => y)).toEqual([0.5, 0.5]);
});

test.each([
  [150, false],
  [150.5, true],
  [50, false],
  [49.5, true],
])("a change from 100 g to %d g is a jump: %s", (grams, expected) => {
  expect(isWeightJump(100, grams)).toBe(expected);
});
