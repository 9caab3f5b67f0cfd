import { DEFAULT_FILTERS, type ListingFilters } from "@/utils/listing-filters";

import { onSessionEnd } from "./session";
import { createPersistedObservable } from "./storage";

export const marketFilters$ = createPersistedObservable<ListingFilters>(
  "market-filters",
  DEFAULT_FILTERS,
);

/** Replaces the object, because the React Compiler does not detect an in-place `assign`. */
export function updateMarketFilters(changes: Partial<ListingFilters>): void {
  marketFilters$.set({ ...marketFilters$.peek(), ...changes });
}

export function resetMarketFilters(): void {
  updateMarketFilters(DEFAULT_FILTERS);
}

onSessionEnd(resetMarketFilters);
