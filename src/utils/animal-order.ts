import type { AnimalSortOrder } from "@/state/animal-settings";

import { getAnimalSpeciesName } from "./animal";
import { sortByDueDate, type ScheduledAnimal } from "./feeding-schedule";
import { compareStrings, sortByText } from "./text-search";

/** `animals` are sorted by name, which therefore also breaks ties. */
export function sortAnimals(animals: ScheduledAnimal[], order: AnimalSortOrder): ScheduledAnimal[] {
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
