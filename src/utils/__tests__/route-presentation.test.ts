import { getSheetHeightRatio } from "../route-presentation";

test("a half sheet covers 60% of the screen", () => {
  expect(getSheetHeightRatio("half-sheets/add-record", false)).toBe(0.6);
});

test("a half sheet is as tall as a sheet at large font scales", () => {
  expect(getSheetHeightRatio("half-sheets/add-record", true)).toBe(0.92);
});

test("a route outside the sheet directories has no height", () => {
  expect(getSheetHeightRatio("animals/new", true)).toBeUndefined();
});
