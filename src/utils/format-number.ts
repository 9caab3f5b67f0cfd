import { i18n } from "@/i18n";

// Constructing an `Intl.NumberFormat` is slow on Hermes, and lists format a figure per row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
  const cacheKey = `${i18n.language}:${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(i18n.language, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** 1640.5 → "1.640,5" */
export function formatDecimal(value: number, maximumFractionDigits = 2): string {
  return formatNumber(value, { maximumFractionDigits });
}

/** 1640.5 → "1640,5" */
export function formatUngroupedDecimal(value: number, minimumFractionDigits: number): string {
  return formatNumber(value, {
    useGrouping: false,
    minimumFractionDigits,
    maximumFractionDigits: 2,
  });
}

/** 5 → "5,0" */
export function formatRating(value: number): string {
  return formatNumber(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

/** 125000 → "1.250 €", 1950 → "19,50 €" */
export function formatPrice(cents: number): string {
  const value = formatNumber(cents / 100, { minimumFractionDigits: cents % 100 === 0 ? 0 : 2 });
  return i18n.t("ui.unit.price", { value });
}

/** 12.5 → "12,5 g" */
export function formatWeight(grams: number): string {
  return i18n.t("ui.unit.weight", { value: formatDecimal(grams) });
}

/** 23.6 → "24 km" */
export function formatDistance(kilometers: number): string {
  return i18n.t("ui.unit.distance", { value: formatDecimal(kilometers, 0) });
}

/** 31.5 → "31,5 °C" */
export function formatTemperature(celsius: number): string {
  return i18n.t("ui.unit.temperature", { value: formatDecimal(celsius) });
}
