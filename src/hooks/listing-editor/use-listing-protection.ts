import { useQuery } from "@tanstack/react-query";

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
    // The notice stays while a subspecies is typed, but never stands for another species.
    placeholderData: (previousProtection, previousQuery) =>
      previousQuery?.queryKey[0].path.species_id === species?.id ? previousProtection : undefined,
  });

  return species && protection ? protection : null;
}
