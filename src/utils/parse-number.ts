import { formatUngroupedDecimal } from "@/utils/format-number";

/**
 * Each pattern captures the integer digits and at most two fraction digits. With that limit a dot
 * before three digits is always a group separator, and the ambiguous "1,250" matches nothing.
 */
const NUMBER_PATTERNS = [
  /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/, // 19 | 19,99 | 19.99 | ,5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.250 | 1.250,00
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250 | 1 250,00
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,250.00
];

function parseUnsignedNumber(text: string): number | null {
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(text.trim());
    if (match) {
      const [, integerPart = "", fractionPart = ""] = match;
      return Number(`${integerPart.replace(/\D/g, "")}.${fractionPart}`);
    }
  }
  return null;
}

/** Parses "12,5", "1.640 g" or "31,5 °C". Returns null for empty, invalid or ambiguous text. */
export function parseDecimal(text: string): number | null {
  return parseUnsignedNumber(text.trim().replace(/(g|°c?)$/i, ""));
}

/** Parses "1.250,00", "240 €" or "240,-". Returns null for empty, invalid or ambiguous text. */
export function parsePriceCents(text: string): number | null {
  const amount = text
    .trim()
    .replace(/^(€|euro?)|(€|euro?)$/i, "")
    .replace(/[.,][-–—]+\s*$/, "");
  const euros = parseUnsignedNumber(amount);
  return euros === null ? null : Math.round(euros * 100);
}

/** The inverse of `parseDecimal`, for prefilling a form. */
export function formatDecimalInput(value: number | null | undefined): string {
  return typeof value === "number" ? formatUngroupedDecimal(value, 0) : "";
}

/** The inverse of `parsePriceCents`, for prefilling a form. */
export function formatPriceInput(cents: number | null | undefined): string {
  if (typeof cents !== "number") return "";
  return formatUngroupedDecimal(cents / 100, cents % 100 === 0 ? 0 : 2);
}
