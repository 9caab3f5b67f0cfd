import type { AnimalProfile, AnimalSnapshot } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";

import { getSpeciesIllustration, getSpeciesName } from "./species";
import { matchesQuery, sortByText } from "./text-search";

export type OwnAnimal = AnimalSnapshot & { isReadOnly: boolean };

type AnimalSpecies = Pick<AnimalProfile, "species" | "customSpeciesName">;

export function getAnimalSpeciesName({ species, customSpeciesName }: AnimalSpecies): string {
  return species ? getSpeciesName(species) : (customSpeciesName ?? "");
}

/** Animals of a species outside the table match by its typed name. */
export function haveSameSpecies(first: AnimalProfile, second: AnimalProfile): boolean {
  return (
    first.speciesId === second.speciesId &&
    first.customSpeciesName?.toLowerCase() === second.customSpeciesName?.toLowerCase()
  );
}

export function getAnimalIllustration({
  species,
}: Pick<AnimalProfile, "species">): IllustrationName {
  return species ? getSpeciesIllustration(species) : "terrarium";
}

export function searchAnimals<Animal extends AnimalProfile>(
  animals: Animal[],
  query: string,
): Animal[] {
  if (query.trim() === "") return animals;
  return animals.filter((animal) => {
    const { name, species, subspecies, morph, enclosure, marking } = animal;
    const speciesNames = [getAnimalSpeciesName(animal), species?.scientificName, subspecies];
    // Finds "KP-26-03" by "kp2603".
    const compactName = name.replace(/[-./ ]/g, "");
    return matchesQuery(
      [name, compactName, ...speciesNames, morph, enclosure, marking].join(" "),
      query,
    );
  });
}

export function listEnclosures(animals: AnimalProfile[]): string[] {
  const enclosures = new Set(
    animals.filter((animal) => !animal.archived).flatMap((animal) => animal.enclosure ?? []),
  );
  return sortByText([...enclosures], (enclosure) => enclosure);
}

export function acceptsRecords(animal: Pick<OwnAnimal, "archived" | "isReadOnly">): boolean {
  return !animal.archived && !animal.isReadOnly;
}
