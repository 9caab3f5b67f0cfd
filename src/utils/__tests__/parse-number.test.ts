import { i18n } from "@/i18n";
import {
  formatDecimalInput,
  formatPriceInput,
  parseDecimal,
  parsePriceCents,
} from "@/utils/parse-number";

describe("parsePriceCents", () => {
  it.each([
    ["1.250,00", 125_000],
    ["1.250", 125_000],
    ["1 250", 125_000],
    ["1,250.00", 125_000],
    ["1.000.000", 100_000_000],
    ["19,99", 1999],
    ["19.99", 1999],
    ["19,9", 1990],
    [",50", 50],
    ["0", 0],
    [" 240 € ", 24_000],
    ["€240", 24_000],
    ["240 Euro", 24_000],
    ["240,-", 24_000],
    ["1.250,– €", 125_000],
  ])("reads %j as %i cents", (text, expected) => {
    expect(parsePriceCents(text)).toBe(expected);
  });

  it.each(["", "€", ",", "VB", "-5", "1e3", "1,250", "0.125", "1.2.3", "12 34", "1250.000"])(
    "rejects %j",
    (text) => {
      expect(parsePriceCents(text)).toBeNull();
    },
  );
});

describe("parseDecimal", () => {
  it.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    ["1.640 g", 1640],
    ["31,5 °C", 31.5],
  ])("reads %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it("does not read kilograms as grams", () => {
    expect(parseDecimal("1,5 kg")).toBeNull();
  });
});

describe.each(["de", "en"])("prefilled input in %s", (language) => {
  beforeEach(() => i18n.changeLanguage(language));

  it.each([0, 5, 1950, 125_000, 99_999_999])("keeps a price of %i cents", (cents) => {
    expect(parsePriceCents(formatPriceInput(cents))).toBe(cents);
  });

  it.each([0.05, 12.5, 1640, 12_345.67])("keeps the decimal %d", (value) => {
    expect(parseDecimal(formatDecimalInput(value))).toBe(value);
  });
});
