import type { QueryStatus } from "@/components/ui/query-fallback";
import { useAnimal, useAnimals } from "@/hooks/animals/use-animals";
import type { OwnAnimal } from "@/utils/animal";
import { buildPedigree, listOffspring, type PedigreeNode } from "@/utils/pedigree";

type OwnPedigreeResult = {
  query: QueryStatus;
  animal: OwnAnimal | undefined;
  root: PedigreeNode | null;
  offspring: OwnAnimal[];
};

export function useOwnPedigree(animalId: string): OwnPedigreeResult {
  const animal = useAnimal(animalId);
  const { animals = [], query } = useAnimals();

  return {
    query,
    animal,
    root: animal ? buildPedigree(animal, animals) : null,
    offspring: animal ? listOffspring(animal, animals) : [],
  };
}
