import { SpeciesGroup } from "@/api/generated";
import { createListingCard } from "@/testing/factories/listings";
import { getActiveFilterChips } from "@/utils/listing-filter-chips";
import { createFilterFormValues, parseFilterFormValues } from "@/utils/listing-filter-form";
import {
  ANIMAL_CATEGORIES,
  buildFilterParameters,
  DEFAULT_FILTERS,
  selectAnimalCategory,
  selectKind,
  selectSpecies,
  type ListingFilters,
} from "@/utils/listing-filters";

const ballPython = createListingCard().species;

function createFilters(overrides: Partial<ListingFilters>): ListingFilters {
  return { ...DEFAULT_FILTERS, ...overrides };
}

test("every species group belongs to exactly one category", () => {
  const groups = ANIMAL_CATEGORIES.flatMap(
    (animalCategory) => buildFilterParameters(createFilters({ animalCategory })).group,
  );

  expect(groups.sort()).toEqual(Object.values(SpeciesGroup).sort());
});

test("selecting accessories clears the animal filters", () => {
  const filters = createFilters({ animalCategory: "snakes", species: ballPython, sex: "male" });

  expect(selectKind(filters, "accessory")).toEqual(createFilters({ kind: "accessory" }));
});

test("selecting an animal category clears the accessory filters", () => {
  const filters = createFilters({ kind: "accessory", accessoryCategory: "food" });

  expect(selectAnimalCategory(filters, "geckos")).toEqual(
    createFilters({ animalCategory: "geckos" }),
  );
});

test("selecting a category keeps a species inside it", () => {
  expect(selectAnimalCategory(createFilters({ species: ballPython }), "snakes").species).toBe(
    ballPython,
  );
});

test("selecting a category clears a species outside it", () => {
  expect(selectAnimalCategory(createFilters({ species: ballPython }), "geckos").species).toBeNull();
});

test("selecting a species clears a category that excludes it", () => {
  expect(
    selectSpecies(createFilters({ animalCategory: "geckos" }), ballPython).animalCategory,
  ).toBeNull();
});

test("a maximum price of zero is sent to the server", () => {
  expect(buildFilterParameters(createFilters({ maxPriceCents: 0 }))).toEqual({ maxPriceCents: 0 });
});

test.each([
  [5000, null, "ab 50\u00a0€"],
  [null, 0, "bis 0\u00a0€"],
  [1999, 125_000, "19,99\u00a0€ – 1.250\u00a0€"],
])("the price chip for %s to %s cents is %s", (minPriceCents, maxPriceCents, label) => {
  expect(getActiveFilterChips(createFilters({ minPriceCents, maxPriceCents }))).toMatchObject([
    { label },
  ]);
});

test("opening and submitting the form changes no filter", () => {
  const filters = createFilters({ minPriceCents: 1999, maxPriceCents: 125_000, postcode: "01067" });

  expect(parseFilterFormValues(createFilterFormValues(filters, "50667"), "50667")).toEqual(filters);
});

test.each(["", " 50667 "])("the postcode %j follows the profile", (postcode) => {
  const values = { ...createFilterFormValues(DEFAULT_FILTERS, "50667"), postcode };

  expect(parseFilterFormValues(values, "50667").postcode).toBeNull();
});
