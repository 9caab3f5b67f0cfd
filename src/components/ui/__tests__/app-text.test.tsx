import { render, screen } from "@testing-library/react-native";

import { setWindowDimensions } from "@/testing/window";

import { AppText } from "../app-text";

test("a compound stays whole on a regular screen", () => {
  setWindowDimensions({ width: 390, fontScale: 1 });

  render(<AppText>Herkunftsnachweis</AppText>);

  expect(screen.getByText("Herkunftsnachweis")).toBeOnTheScreen();
});

test.each([
  { width: 320, fontScale: 1 },
  { width: 390, fontScale: 1.3 },
])("a compound can break at width $width and font scale $fontScale", (dimensions) => {
  setWindowDimensions(dimensions);

  render(<AppText>Herkunftsnachweis</AppText>);

  expect(screen.getByText("Herkunfts\u00ADnachweis")).toBeOnTheScreen();
});

test("selectable text gets no soft hyphens", () => {
  setWindowDimensions({ width: 320 });

  render(<AppText selectable>Herkunftsnachweis</AppText>);

  expect(screen.getByText("Herkunftsnachweis")).toBeOnTheScreen();
});
