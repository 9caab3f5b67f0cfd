import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listAnimalProofsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { openProofForm } from "@/hooks/proofs/proof-navigation";

import { ProofRow } from "./proof-row";

export function AnimalProofsSection({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const { data } = useQuery(listAnimalProofsOptions({ path: { animal_id: animalId } }));

  return (
    <Section caption={t("proofs.list.title")}>
      <ListGroup>
        {data?.items.map((proof) => (
          <ProofRow key={proof.id} proof={proof} />
        ))}
        <ListRow
          icon="file-certificate-outline"
          title={t("proofs.issue")}
          onPress={() => openProofForm(animalId)}
        />
      </ListGroup>
    </Section>
  );
}
