import { router } from "expo-router";

export function openProof(proofId: string): void {
  router.navigate({ pathname: "/proofs/[id]", params: { id: proofId } });
}

export function openProofForm(animalId: string, replacedProofId?: string): void {
  router.navigate({ pathname: "/animals/[id]/proof", params: { id: animalId, replacedProofId } });
}
