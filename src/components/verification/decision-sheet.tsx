import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { AppText } from "@/components/ui/app-text";
import {
  MAX_NOTE_LENGTH,
  useDecisionForm,
  type DecisionTarget,
} from "@/hooks/verification/use-decision-form";

export function DecisionSheet({ requestId, decision }: DecisionTarget): ReactElement {
  const { t } = useTranslation();
  const form = useDecisionForm({ requestId, decision });
  const title = t(`verification.decisions.${decision}.title`);
  const isApproval = decision === "approve";

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={title}
      submitVariant={isApproval ? "accent" : "danger"}
    >
      <AppText color="textSecondary">{t(`verification.decisions.${decision}.message`)}</AppText>
      <TextField
        name="note"
        label={
          isApproval ? t("verification.decisions.optionalNote") : t("verification.decisions.reason")
        }
        hint={t("verification.decisions.noteHint")}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
