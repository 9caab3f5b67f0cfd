import type { SavedSearchDetail } from "@/api/generated";
import { i18n } from "@/i18n";
import { formatDistance } from "@/utils/format-number";
import { joinDetails } from "@/utils/join-text";
import { getActiveFilterChips } from "@/utils/listing-filter-chips";
import {
  buildFilterParameters,
  DEFAULT_FILTERS,
  findAnimalCategory,
  type ListingFilters,
} from "@/utils/listing-filters";

export function convertToListingFilters(search: SavedSearchDetail): ListingFilters {
  return {
    query: search.query,
    kind: search.kind,
    animalCategory: findAnimalCategory(search.groups ?? []),
    species: search.species,
    sex: search.sex,
    accessoryCategory: search.accessoryCategory,
    minPriceCents: search.minPriceCents,
    maxPriceCents: search.maxPriceCents,
    postcode: search.postcode,
    radiusKm: search.radiusKm,
    sort: DEFAULT_FILTERS.sort,
  };
}

/** Whether `search` finds the same listings as `filters`, in any order. */
export function isSameSearch(
  search: SavedSearchDetail,
  filters: ListingFilters,
  profilePostcode: string,
): boolean {
  const postcode = filters.radiusKm === null ? null : (filters.postcode ?? profilePostcode);
  return (
    JSON.stringify(buildFilterParameters(convertToListingFilters(search))) ===
    JSON.stringify(buildFilterParameters({ ...filters, postcode }))
  );
}

/** "„Clown“ · Königspython · bis 300 €" */
export function formatSearchCriteria(search: SavedSearchDetail): string {
  const query = search.query && i18n.t("savedSearches.query", { query: search.query });
  const labels = getActiveFilterChips(convertToListingFilters(search)).map((chip) => chip.label);
  return joinDetails(query, ...labels) || i18n.t("savedSearches.allListings");
}

/** "Köln · 100 km" or "Ganz Deutschland" */
export function formatSearchArea({ city, radiusKm }: SavedSearchDetail): string {
  return radiusKm === null ? i18n.t("market.nationwide") : `${city} · ${formatDistance(radiusKm)}`;
}
