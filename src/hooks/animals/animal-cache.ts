import { invalidateOperations } from "@/api/query-client";
import { refreshBreedingQueries } from "@/hooks/breeding/breeding-cache";
import { refreshProofQueries } from "@/hooks/proofs/proof-cache";

import { syncAnimals } from "./animal-sync";

/** Refetches everything that shows an edited or deleted animal. Resolves with `syncAnimals`. */
export function refreshAnimalQueries(): Promise<void> {
  void refreshBreedingQueries();
  refreshProofQueries();
  void invalidateOperations("getProofDraft", "getListing", "listOwnListings");
  return syncAnimals();
}
