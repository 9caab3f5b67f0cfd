import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { useAccount } from "@/hooks/use-account";
import { usePostcodeQuery } from "@/hooks/use-postcode-query";
import { updateMarketFilters } from "@/state/market-filters";
import { formatDistance } from "@/utils/format-number";
import type { ListingFilters } from "@/utils/listing-filters";

type LocationChipProps = { filters: ListingFilters; onOpenFilters: () => void };

export function LocationChip({ filters, onOpenFilters }: LocationChipProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const postcode = filters.postcode ?? account.postcode;
  const postcodeQuery = usePostcodeQuery(postcode);

  if (filters.postcode === null && filters.radiusKm === null) {
    return (
      <Chip icon="map-marker-outline" label={t("market.nationwide")} onPress={onOpenFilters} />
    );
  }

  const radius =
    filters.radiusKm === null
      ? t("market.filter.unlimitedRadius")
      : formatDistance(filters.radiusKm);
  return (
    <Chip
      icon="map-marker"
      label={`${postcodeQuery.data?.city ?? postcode} · ${radius}`}
      isRemovable
      onPress={() => updateMarketFilters({ postcode: null, radiusKm: null })}
    />
  );
}
