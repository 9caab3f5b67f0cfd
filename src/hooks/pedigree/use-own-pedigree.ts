import { useAnimal, useAnimals } from "@/hooks/animals/use-animals";
import { buildPedigree, listOffspring } from "@/utils/pedigree";

export function useOwnPedigree(animalId: string) {
  const { animal, query } = useAnimal(animalId);
  const { animals = [] } = useAnimals();

  return {
    query,
    animal,
    root: animal ? buildPedigree(animal, animals) : null,
    offspring: animal ? listOffspring(animal, animals) : [],
  };
}
