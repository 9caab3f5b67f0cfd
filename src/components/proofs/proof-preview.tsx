import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProofDraft } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { formatParents, formatProtection, listAnimalFacts } from "@/utils/proofs";

import { ProofAnimalRow } from "./proof-animal-row";

export function ProofPreview({ draft }: { draft: ProofDraft }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section caption={t("proofs.form.preview")}>
      <ListGroup>
        <ProofAnimalRow name={draft.animalName} facts={draft.facts} photoId={draft.photoId} />
        {!!draft.subspecies && (
          <ListRow title={t("animals.fields.subspecies")} value={draft.subspecies} />
        )}
        {listAnimalFacts(draft.facts).map(({ title, value }) => (
          <ListRow
            key={title}
            title={title}
            value={value ?? t("proofs.form.notStated")}
            valueVariant={value ? "bodyStrong" : "body"}
          />
        ))}
        <ListRow title={t("proofs.fields.parents")} value={formatParents(draft)} />
        <ListRow title={t("proofs.fields.protection")} value={formatProtection(draft)} />
      </ListGroup>
    </Section>
  );
}
