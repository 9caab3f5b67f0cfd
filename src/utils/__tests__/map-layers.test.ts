import { formatMarkerCount } from "../map-layers";

test.each([
  [999, "999"],
  [1000, "1k"],
  [1290, "1,2k"],
  [9999, "9,9k"],
  [45_900, "45k"],
])("a marker shows %s as %s", (count, expected) => {
  expect(formatMarkerCount(count)).toBe(expected);
});
