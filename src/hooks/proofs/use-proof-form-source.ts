import { useQuery } from "@tanstack/react-query";

import { getProofDraftOptions, getProofOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { QueryStatus } from "@/components/ui/query-fallback";

import type { ProofFormSource } from "./use-proof-form";

export function useProofFormSource(
  animalId: string,
  replacedProofId = "",
): QueryStatus & { data: ProofFormSource | undefined } {
  // A cached draft would fill the form from an outdated profile.
  const draftQuery = useQuery({
    ...getProofDraftOptions({ path: { animal_id: animalId } }),
    staleTime: 0,
    gcTime: 0,
  });
  const proofQuery = useQuery({
    ...getProofOptions({ path: { proof_id: replacedProofId } }),
    enabled: !!replacedProofId,
  });
  if (replacedProofId && !proofQuery.data) return { ...proofQuery, data: undefined };

  const draft = draftQuery.isFetchedAfterMount ? draftQuery.data : undefined;
  return { ...draftQuery, data: draft && { animalId, draft, replacedProof: proofQuery.data } };
}
