import { formatListingDistance, formatListingPrice } from "@/utils/listing";

test.each([
  [24_000, false, "240\u00a0€"],
  [24_000, true, "240\u00a0€ VB"],
  [0, false, "Kostenlos"],
  [0, true, "VB"],
  [null, false, "Ohne Preis"],
])("%s cents with isNegotiable %s reads %s", (priceCents, isNegotiable, expected) => {
  expect(formatListingPrice({ priceCents, isNegotiable })).toBe(expected);
});

test("a listing in the viewer's postcode has no distance", () => {
  expect(formatListingDistance({ distanceKm: 0 })).toBeNull();
});
