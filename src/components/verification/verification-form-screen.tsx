import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationOverview } from "@/api/generated";
import { FormScreen } from "@/components/form/form-screen";
import { Notice } from "@/components/ui/notice";
import { QueryScreen } from "@/components/ui/query-screen";
import { useOwnVerification } from "@/hooks/verification/use-own-verification";
import { useVerificationForm } from "@/hooks/verification/use-verification-form";

import { DocumentsField } from "./documents-field";
import { EvidenceField } from "./evidence-field";

export function VerificationFormScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnVerification();

  return (
    <QueryScreen query={query} title={t("verification.apply")}>
      {(overview) => <VerificationForm overview={overview} />}
    </QueryScreen>
  );
}

function VerificationForm({ overview }: { overview: VerificationOverview }): ReactElement {
  const { t } = useTranslation();
  const form = useVerificationForm();
  const { maxDocumentCount, maxPdfPageCount } = overview;

  return (
    <FormScreen
      form={form}
      title={t("verification.apply")}
      submitLabel={t("verification.form.submit")}
    >
      <EvidenceField name="evidenceKinds" label={t("verification.form.evidence")} />
      <DocumentsField
        name="documents"
        label={t("verification.documents.title")}
        hint={t("verification.documents.hint", { maxDocumentCount, maxPdfPageCount })}
        limit={maxDocumentCount}
      />
      <Notice icon="lock-outline" message={t("verification.form.privacy")} />
    </FormScreen>
  );
}
