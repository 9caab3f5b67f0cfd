import { useState } from "react";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { listEnclosures, searchAnimals } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

const SEARCH_DELAY_MS = 120;

export type AnimalFilter = {
  matches: ScheduledAnimal[];
  /** Null while the search field is hidden. */
  searchText: string | null;
  setSearchText: (value: string | null) => void;
  enclosures: string[];
  enclosure: string | null;
  setEnclosure: (value: string | null) => void;
  resetFilter: () => void;
};

export function useAnimalFilter(animals: ScheduledAnimal[]): AnimalFilter {
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedEnclosure, setEnclosure] = useState<string | null>(null);
  const searchQuery = useDebouncedValue(searchText ?? "", SEARCH_DELAY_MS);
  const hasOneEnclosure = animals.every((animal) => animal.enclosure === animals[0]?.enclosure);
  const enclosures = hasOneEnclosure ? [] : listEnclosures(animals);
  const enclosure = enclosures.find((name) => name === selectedEnclosure) ?? null;
  const enclosureAnimals = animals.filter((animal) => !enclosure || animal.enclosure === enclosure);

  function resetFilter(): void {
    setSearchText(null);
    setEnclosure(null);
  }

  return {
    matches: searchAnimals(enclosureAnimals, searchQuery),
    searchText,
    setSearchText,
    enclosures,
    enclosure,
    setEnclosure,
    resetFilter,
  };
}
