import type {
  AccessoryCategory,
  CountListingsData,
  ListingKind,
  ListingSort,
  Sex,
  SpeciesGroup,
  SpeciesSummary,
} from "@/api/generated";

export const ANIMAL_CATEGORIES = [
  "snakes",
  "geckos",
  "lizards",
  "turtles",
  "amphibians",
  "invertebrates",
] as const;

/** One chip of the market, which stands for one or more species groups. */
export type AnimalCategory = (typeof ANIMAL_CATEGORIES)[number];

const GROUPS_BY_CATEGORY: Record<AnimalCategory, SpeciesGroup[]> = {
  snakes: ["snake"],
  geckos: ["gecko"],
  lizards: ["agama", "chameleon", "monitor", "iguana", "skink", "other_lizard"],
  turtles: ["tortoise", "turtle"],
  amphibians: ["frog", "salamander"],
  invertebrates: ["spider", "other_invertebrate"],
};

/** The filters that can contradict each other. Change them with the `select…` functions. */
type KindFilters = {
  kind: ListingKind | null;
  animalCategory: AnimalCategory | null;
  species: SpeciesSummary | null;
  sex: Sex | null;
  accessoryCategory: AccessoryCategory | null;
};

export type ListingFilters = KindFilters & {
  query: string;
  minPriceCents: number | null;
  maxPriceCents: number | null;
  /** Null follows the profile postcode. */
  postcode: string | null;
  /** Null searches all of Germany. */
  radiusKm: number | null;
  sort: ListingSort;
};

export const DEFAULT_FILTERS: Readonly<ListingFilters> = {
  query: "",
  kind: null,
  animalCategory: null,
  species: null,
  sex: null,
  accessoryCategory: null,
  minPriceCents: null,
  maxPriceCents: null,
  postcode: null,
  radiusKm: null,
  sort: "newest",
};

function isSpeciesOutsideCategory(
  species: SpeciesSummary | null,
  category: AnimalCategory | null,
): boolean {
  return !!species && !!category && !GROUPS_BY_CATEGORY[category].includes(species.group);
}

export function findAnimalCategory(groups: SpeciesGroup[]): AnimalCategory | null {
  const containsGroups = (category: AnimalCategory) =>
    groups.some((group) => GROUPS_BY_CATEGORY[category].includes(group));
  return ANIMAL_CATEGORIES.find(containsGroups) ?? null;
}

export function selectKind<Filters extends KindFilters>(
  filters: Filters,
  kind: ListingKind | null,
): Filters {
  return kind === "accessory"
    ? { ...filters, kind, animalCategory: null, species: null, sex: null }
    : { ...filters, kind, accessoryCategory: null };
}

export function selectAnimalCategory<Filters extends KindFilters>(
  filters: Filters,
  animalCategory: AnimalCategory | null,
): Filters {
  const kind = filters.kind === "accessory" ? null : filters.kind;
  const species = isSpeciesOutsideCategory(filters.species, animalCategory)
    ? null
    : filters.species;
  return { ...selectKind(filters, kind), animalCategory, species };
}

export function selectSpecies<Filters extends KindFilters>(
  filters: Filters,
  species: SpeciesSummary | null,
): Filters {
  const animalCategory = isSpeciesOutsideCategory(species, filters.animalCategory)
    ? null
    : filters.animalCategory;
  return { ...filters, animalCategory, species };
}

/** Builds the query parameters that the feed and its count share. Unset filters are omitted. */
export function buildFilterParameters(
  filters: ListingFilters,
): Omit<NonNullable<CountListingsData["query"]>, "sellerId"> {
  return {
    query: filters.query.trim() || undefined,
    kind: filters.kind ?? undefined,
    group: filters.animalCategory ? GROUPS_BY_CATEGORY[filters.animalCategory] : undefined,
    speciesId: filters.species?.id,
    sex: filters.sex ?? undefined,
    accessoryCategory: filters.accessoryCategory ?? undefined,
    minPriceCents: filters.minPriceCents ?? undefined,
    maxPriceCents: filters.maxPriceCents ?? undefined,
    postcode: filters.postcode ?? undefined,
    radiusKm: filters.radiusKm ?? undefined,
  };
}

/** Whether `filters` exclude any listing. A postcode without a radius does not. */
export function hasSearchCriteria(filters: ListingFilters): boolean {
  const parameters = buildFilterParameters({ ...filters, postcode: null });
  return Object.values(parameters).some((value) => value !== undefined);
}
