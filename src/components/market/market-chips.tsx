import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LocationChip } from "@/components/market/location-chip";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { updateMarketFilters } from "@/state/market-filters";
import { getActiveFilterChips } from "@/utils/listing-filter-chips";
import {
  ANIMAL_CATEGORIES,
  selectAnimalCategory,
  selectKind,
  type ListingFilters,
} from "@/utils/listing-filters";

type MarketChipsProps = { filters: ListingFilters; onOpenFilters: () => void };

/** The location, the active filters, then the categories that are not selected. */
export function MarketChips({ filters, onOpenFilters }: MarketChipsProps): ReactElement {
  const { t } = useTranslation();
  const otherCategories = ANIMAL_CATEGORIES.filter(
    (category) => category !== filters.animalCategory,
  );

  return (
    // The key returns the row to its start, where a newly selected category appears.
    <ChipRow key={filters.animalCategory ?? filters.kind}>
      <LocationChip filters={filters} onOpenFilters={onOpenFilters} />
      {getActiveFilterChips(filters).map(({ label, removal }) => (
        <Chip key={label} label={label} isRemovable onPress={() => updateMarketFilters(removal)} />
      ))}
      {otherCategories.map((category) => (
        <Chip
          key={category}
          label={t(`market.animalCategories.${category}`)}
          onPress={() => updateMarketFilters(selectAnimalCategory(filters, category))}
        />
      ))}
      {filters.kind !== "accessory" && (
        <Chip
          label={t("listings.kinds.accessory")}
          onPress={() => updateMarketFilters(selectKind(filters, "accessory"))}
        />
      )}
    </ChipRow>
  );
}
