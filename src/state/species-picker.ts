import type { SpeciesSummary } from "@/api/generated";

import { createRouteRequest } from "./route-request";

/** A row of the species table, or the typed name of a species that it lacks. */
export type SpeciesSelection = SpeciesSummary | string;

type SpeciesPickerOptions = { isTypedNameAllowed: boolean };

export const speciesPickerRequest = createRouteRequest<SpeciesPickerOptions, SpeciesSelection>(
  "/sheets/species-picker",
);

/** Resolves to the selection, or to `null` if the picker was dismissed. */
export function openSpeciesPicker(): Promise<SpeciesSummary | null>;
export function openSpeciesPicker(options: SpeciesPickerOptions): Promise<SpeciesSelection | null>;
export function openSpeciesPicker(
  options: SpeciesPickerOptions = { isTypedNameAllowed: false },
): Promise<SpeciesSelection | null> {
  return speciesPickerRequest.open(options);
}
