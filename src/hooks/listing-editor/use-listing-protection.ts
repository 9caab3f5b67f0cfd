import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Protection } from "@/api/generated";
import { getSpeciesProtectionOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import type { ListingFormValues } from "./listing-form-values";

/** Returns the protection of the selected species, or of the typed subspecies if it is stricter. */
export function useListingProtection({
  species,
  subspecies,
}: ListingFormValues): Protection | null {
  const debouncedSubspecies = useDebouncedValue(subspecies.trim());
  const { data: protection } = useQuery({
    ...getSpeciesProtectionOptions({
      path: { species_id: species?.id ?? "" },
      query: { subspecies: debouncedSubspecies },
    }),
    enabled: species !== null,
    // Without it, the notice would disappear and shift the form on each keystroke.
    placeholderData: keepPreviousData,
  });

  return species && protection ? protection : null;
}
