import { router } from "expo-router";

export function openProof(proofId: string): void {
  router.push({ pathname: "/proofs/[id]", params: { id: proofId } });
}

export function openProofForm(animalId: string, replacedProofId?: string): void {
  router.push({ pathname: "/animals/[id]/proof", params: { id: animalId, replacedProofId } });
}
