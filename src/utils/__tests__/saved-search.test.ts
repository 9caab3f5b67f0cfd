import type { SavedSearchDetail } from "@/api/generated";
import { DEFAULT_FILTERS, type ListingFilters } from "@/utils/listing-filters";
import { convertToListingFilters, formatSearchCriteria, isSameSearch } from "@/utils/saved-search";

const search: SavedSearchDetail = {
  id: "search-1",
  query: "Nachzucht",
  kind: null,
  groups: ["tortoise", "turtle"],
  speciesId: null,
  species: null,
  sex: null,
  accessoryCategory: null,
  minPriceCents: null,
  maxPriceCents: null,
  postcode: "50667",
  city: "Köln",
  radiusKm: 50,
  createdAt: "2027-01-05T10:00:00Z",
};

const filters: ListingFilters = {
  ...DEFAULT_FILTERS,
  query: "Nachzucht",
  animalCategory: "turtles",
  postcode: "50667",
  radiusKm: 50,
};

test("a saved search restores its filters", () => {
  expect(convertToListingFilters(search)).toEqual(filters);
});

test("the description starts with the query", () => {
  expect(formatSearchCriteria(search)).toBe("„Nachzucht“ · Schildkröten");
});

test.each<[Partial<ListingFilters>, boolean]>([
  [{ sort: "price_asc" }, true],
  [{ query: " Nachzucht " }, true],
  [{ postcode: null }, true],
  [{ postcode: "53111" }, false],
  [{ sex: "female" }, false],
])("with %j, isSameSearch is %s", (changes, expected) => {
  expect(isSameSearch(search, { ...filters, ...changes }, "50667")).toBe(expected);
});
