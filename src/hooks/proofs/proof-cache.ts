import type { OwnProof } from "@/api/generated";
import { getProofOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, queryClient } from "@/api/query-client";

export function refreshProofQueries(changedProof?: OwnProof): void {
  if (changedProof) {
    const { queryKey } = getProofOptions({ path: { proof_id: changedProof.id } });
    queryClient.setQueryData(queryKey, changedProof);
  }
  void invalidateOperations("getProof", "listProofs", "listAnimalProofs", "getHandover");
}
