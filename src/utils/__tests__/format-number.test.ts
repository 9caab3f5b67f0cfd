import { i18n } from "@/i18n";
import { formatDistance, formatPrice, formatRating, formatWeight } from "@/utils/format-number";

beforeEach(() => i18n.changeLanguage("de"));

it("omits the cents of a whole price", () => {
  expect(formatPrice(125_000)).toBe("1.250\u00A0€");
});

it("shows both cent digits of other prices", () => {
  expect(formatPrice(1950)).toBe("19,50\u00A0€");
});

it("follows the current language", async () => {
  await i18n.changeLanguage("en");

  expect(formatPrice(125_000)).toBe("€1,250");
});

it("formats a weight with a decimal comma", () => {
  expect(formatWeight(12.5)).toBe("12,5\u00A0g");
});

it("rounds a distance to whole kilometres", () => {
  expect(formatDistance(23.6)).toBe("24\u00A0km");
});

it("shows one decimal of a whole rating", () => {
  expect(formatRating(5)).toBe("5,0");
});
