import { useQuery } from "@tanstack/react-query";

import type { ListingDetail, Protection } from "@/api/generated";
import { getSpeciesOptions } from "@/api/generated/@tanstack/react-query.gen";

import type { ListingFormValues } from "./listing-form-values";

/** Returns the selected species' protection. Only a saved listing's includes the subspecies. */
export function useListingProtection(
  { species, subspecies }: ListingFormValues,
  savedListing: ListingDetail | undefined,
): Protection | null {
  const speciesQuery = useQuery({
    ...getSpeciesOptions({ path: { species_id: species?.id ?? "" } }),
    enabled: species !== null,
  });

  if (
    savedListing &&
    savedListing.speciesId === species?.id &&
    savedListing.subspecies === subspecies.trim()
  ) {
    return savedListing.protection;
  }
  return speciesQuery.data?.protection ?? null;
}
