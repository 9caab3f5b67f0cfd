import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useServices } from "@/services/services-context";
import { ANIMAL_SORT_ORDERS, animalSettings$, type AnimalSortOrder } from "@/state/animal-settings";
import { getAnimalSpeciesName, listEnclosures, searchAnimals } from "@/utils/animal";
import { sortByDueDate, type ScheduledAnimal } from "@/utils/feeding-schedule";
import { compareStrings, sortByText } from "@/utils/text-search";

import { useAnimalQuota } from "./use-animal-quota";

const SEARCH_DELAY_MS = 120;

/** `animals` are sorted by name, which therefore also breaks ties. */
function sortAnimals(animals: ScheduledAnimal[], order: AnimalSortOrder): ScheduledAnimal[] {
  switch (order) {
    case "name":
      return animals;
    case "due":
      return sortByDueDate(animals);
    case "species":
      return sortByText(animals, getAnimalSpeciesName);
    case "newest":
      return [...animals].sort((first, second) =>
        compareStrings(second.createdAt, first.createdAt),
      );
  }
}

type AnimalListResult = {
  visibleAnimals: ScheduledAnimal[];
  limit: number | null;
  isGrid: boolean;
  searchText: string | null;
  setSearchText: (value: string | null) => void;
  enclosures: string[];
  enclosure: string | null;
  setEnclosure: (value: string | null) => void;
  resetFilters: () => void;
  showSortMenu: () => void;
  showMenu: () => void;
  addAnimal: () => void;
};

/** Searches, filters and sorts `animals`, which are the unarchived ones. */
export function useAnimalList(animals: ScheduledAnimal[]): AnimalListResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const limit = useAccount().limits.animals;
  const { openWithinQuota } = useAnimalQuota();
  const isGrid = useValue(animalSettings$.layout) === "grid";
  const sortOrder = useValue(animalSettings$.sortOrder);
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedEnclosure, setEnclosure] = useState<string | null>(null);
  const searchQuery = useDebouncedValue(searchText ?? "", SEARCH_DELAY_MS);

  const enclosures = listEnclosures(animals);
  const enclosure = enclosures.find((name) => name === selectedEnclosure) ?? null;
  const filteredAnimals = animals.filter((animal) => !enclosure || animal.enclosure === enclosure);

  function showSortMenu(): void {
    dialogs.showMenu({
      title: t("animals.list.sort"),
      actions: ANIMAL_SORT_ORDERS.map((order) => ({
        label: t(`animals.list.sortOrders.${order}`),
        icon: order === sortOrder ? "radiobox-marked" : "radiobox-blank",
        onSelect: () => animalSettings$.sortOrder.set(order),
      })),
    });
  }

  function showMenu(): void {
    dialogs.showMenu({
      actions: [
        {
          label: t(isGrid ? "animals.list.show.list" : "animals.list.show.grid"),
          icon: isGrid ? "format-list-bulleted" : "view-grid-outline",
          onSelect: () => animalSettings$.layout.set(isGrid ? "list" : "grid"),
        },
        {
          label: t("records.round.title"),
          icon: "silverware-fork-knife",
          onSelect: () => router.navigate("/animals/feeding-round"),
        },
        {
          label: t("proofs.list.title"),
          icon: "file-certificate-outline",
          onSelect: () => router.navigate("/proofs"),
        },
        {
          label: t("animals.archive.title"),
          icon: "archive-outline",
          onSelect: () => router.navigate("/animals/archive"),
        },
      ],
    });
  }

  function resetFilters(): void {
    setSearchText(null);
    setEnclosure(null);
  }

  return {
    visibleAnimals: sortAnimals(searchAnimals(filteredAnimals, searchQuery), sortOrder),
    limit,
    isGrid,
    searchText,
    setSearchText,
    enclosures,
    enclosure,
    setEnclosure,
    resetFilters,
    showSortMenu,
    showMenu,
    addAnimal: () => openWithinQuota("/animals/new"),
  };
}
