import { i18n } from "@/i18n";
import { formatPrice } from "@/utils/format-number";
import { DEFAULT_FILTERS, type ListingFilters } from "@/utils/listing-filters";
import { getSpeciesName } from "@/utils/species";

type FilterChip = {
  label: string;
  /** The change that removes the filter. */
  removal: Partial<ListingFilters>;
};

function formatPriceRange({ minPriceCents, maxPriceCents }: ListingFilters): string | null {
  const minimum = minPriceCents === null ? null : formatPrice(minPriceCents);
  const maximum = maxPriceCents === null ? null : formatPrice(maxPriceCents);
  if (minimum && maximum) return `${minimum} – ${maximum}`;
  if (minimum) return i18n.t("market.priceRange.minimum", { price: minimum });
  return maximum && i18n.t("market.priceRange.maximum", { price: maximum });
}

/** Describes each active filter except the search text and the location, which have own controls. */
export function getActiveFilterChips(filters: ListingFilters): FilterChip[] {
  const { kind, animalCategory, accessoryCategory, species, sex, sort } = filters;
  const chips: { label: string | null; removal: FilterChip["removal"] }[] = [
    {
      label: kind && i18n.t(`listings.kinds.${kind}`),
      removal: { kind: null, accessoryCategory: null },
    },
    {
      label: animalCategory && i18n.t(`market.animalCategories.${animalCategory}`),
      removal: { animalCategory: null },
    },
    {
      label: accessoryCategory && i18n.t(`listings.accessoryCategories.${accessoryCategory}`),
      removal: { accessoryCategory: null },
    },
    { label: species && getSpeciesName(species), removal: { species: null } },
    { label: sex && i18n.t(`common.sex.${sex}`), removal: { sex: null } },
    { label: formatPriceRange(filters), removal: { minPriceCents: null, maxPriceCents: null } },
    {
      label: sort === DEFAULT_FILTERS.sort ? null : i18n.t(`market.sorts.${sort}`),
      removal: { sort: DEFAULT_FILTERS.sort },
    },
  ];
  return chips.filter((chip): chip is FilterChip => chip.label !== null);
}
