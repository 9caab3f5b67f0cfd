import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnProof } from "@/api/generated";
import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { ListRow } from "@/components/ui/list-row";
import { openProof } from "@/hooks/proofs/proof-navigation";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getIssuerName } from "@/utils/proofs";

import { ProofStatusPill } from "./proof-status-pill";

export function ProofRow({ proof }: { proof: OwnProof }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { facts, details, photoId } = proof;
  const party =
    proof.role === "issuer" && details
      ? t("proofs.list.to", { name: details.buyer.name })
      : t("proofs.list.from", { name: getIssuerName(proof) });

  return (
    <ListRow
      leading={!isNarrowScreen && <AnimalThumbnail animal={{ ...facts, photoId }} />}
      title={details?.animalName ?? getAnimalSpeciesName(facts)}
      titleLineCount={1}
      subtitle={`${proof.number}\n${party}`}
      subtitleLineCount={3}
      accessory={<ProofStatusPill isRevoked={proof.isRevoked} />}
      onPress={() => openProof(proof.id)}
    />
  );
}
