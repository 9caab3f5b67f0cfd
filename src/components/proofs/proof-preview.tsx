import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProofDraft } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { openAnimalEditor } from "@/hooks/animals/animal-navigation";
import { formatParents, formatProtection, listAnimalFacts } from "@/utils/proofs";

import { ProofAnimalRow } from "./proof-animal-row";

type ProofPreviewProps = { animalId: string; draft: ProofDraft };

export function ProofPreview({ animalId, draft }: ProofPreviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section
      caption={t("proofs.form.preview")}
      action={{ label: t("common.edit"), onPress: () => openAnimalEditor(animalId) }}
    >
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
