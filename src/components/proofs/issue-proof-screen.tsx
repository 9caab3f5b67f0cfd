import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CertificateNumberField,
  MarkingField,
  OriginField,
} from "@/components/animals/document-fields";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { TextField } from "@/components/form/text-field";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { Notice } from "@/components/ui/notice";
import { QueryScreen } from "@/components/ui/query-screen";
import { useProofForm, type ProofFormSource } from "@/hooks/proofs/use-proof-form";
import { useProofFormSource } from "@/hooks/proofs/use-proof-form-source";
import { joinDetails } from "@/utils/join-text";
import { PARENT_ROLES } from "@/utils/pedigree";

import { PartyFields } from "./party-fields";
import { ProofPreview } from "./proof-preview";

type IssueProofScreenProps = { animalId: string; replacedProofId?: string };

export function IssueProofScreen({
  animalId,
  replacedProofId,
}: IssueProofScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useProofFormSource(animalId, replacedProofId);

  return (
    <QueryScreen query={query} title={t("proofs.title")}>
      {(source) => <ProofForm source={source} />}
    </QueryScreen>
  );
}

function ProofForm({ source }: { source: ProofFormSource }): ReactElement {
  const { t } = useTranslation();
  const form = useProofForm(source);
  const { draft, replacedProof } = source;
  const isCorrection = !!replacedProof && !replacedProof.isRevoked;

  return (
    <FormScreen
      form={form}
      title={t("proofs.title")}
      submitIcon="file-certificate-outline"
      submitLabel={t(isCorrection ? "proofs.form.submitCorrection" : "proofs.form.submit")}
    >
      {isCorrection && (
        <Notice
          tone="accent"
          message={t("proofs.form.correction", { number: replacedProof.number })}
        />
      )}
      <ProofPreview animalId={source.animalId} draft={draft} />
      <FormSection title={t("proofs.buyer.title")} description={t("proofs.form.privacy")}>
        {!!draft.recipientName && (
          <Notice message={t("proofs.form.recipient", { name: draft.recipientName })} />
        )}
        {draft.recentBuyers.length > 0 && (
          <ChipRow>
            {draft.recentBuyers.map((buyer) => (
              <Chip
                key={buyer.name}
                icon="history"
                label={buyer.name}
                isSelected={buyer.name === form.values.buyer.name}
                onPress={() => void form.setFieldValue("buyer", buyer)}
              />
            ))}
          </ChipRow>
        )}
        <PartyFields party="buyer" />
        <DateField
          name="handoverDate"
          label={t("proofs.form.handoverDate")}
          minimumDate={draft.facts.birthDate ?? undefined}
        />
      </FormSection>
      <FormSection title={t("proofs.seller.title")} description={t("proofs.form.remembered")}>
        <PartyFields party="seller" />
      </FormSection>
      <FormSection title={t("proofs.form.origin")}>
        <OriginField />
        <MarkingField />
        {(draft.isCertificateRequired || !!form.initialValues.certificateNumber) && (
          <CertificateNumberField />
        )}
      </FormSection>
      <FormSection title={t("proofs.fields.parents")} description={t("proofs.form.parents")}>
        {PARENT_ROLES.map((role) => (
          <TextField
            key={role}
            name={`${role}Identifier`}
            label={joinDetails(t(`pedigree.roles.${role}`), draft[role].name)}
            placeholder={t("proofs.form.identifierPlaceholder")}
            autoCorrect={false}
          />
        ))}
      </FormSection>
      <AppText variant="secondary">{t("proofs.form.declaration")}</AppText>
    </FormScreen>
  );
}
