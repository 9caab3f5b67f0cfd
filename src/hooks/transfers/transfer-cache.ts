import { invalidateOperations } from "@/api/query-client";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { refreshProofQueries } from "@/hooks/proofs/proof-cache";

/** Updates everything that a transfer changes, for its seller and its buyer. */
export async function refreshTransferQueries(): Promise<void> {
  refreshProofQueries();
  void invalidateOperations("getTransfer", "listPurchases");
  await syncAnimals();
}
