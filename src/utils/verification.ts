import type { EvidenceKind } from "@/api/generated";
import { i18n } from "@/i18n";

export function formatEvidenceKinds(kinds: EvidenceKind[]): string {
  return kinds.map((kind) => i18n.t(`verification.evidenceKinds.${kind}`)).join(", ");
}
