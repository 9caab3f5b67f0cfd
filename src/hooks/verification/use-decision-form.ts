import Joi from "joi";
import { useTranslation } from "react-i18next";

import { approveVerification, rejectVerification, withdrawVerification } from "@/api/generated";
import { refreshAfterModeration } from "@/hooks/moderation/moderation-cache";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

export const MAX_NOTE_LENGTH = 5000;

const OPERATIONS_BY_DECISION = {
  approve: approveVerification,
  reject: rejectVerification,
  withdraw: withdrawVerification,
};

export type Decision = keyof typeof OPERATIONS_BY_DECISION;
export type DecisionTarget = { requestId: string; decision: Decision };

type DecisionFormValues = { note: string };

export function useDecisionForm({ requestId, decision }: DecisionTarget): Form<DecisionFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const createNoteSchema =
    decision === "approve" ? createOptionalTextSchema : createRequiredTextSchema;

  return useForm({
    initialValues: { note: "" },
    schema: Joi.object({ note: createNoteSchema(MAX_NOTE_LENGTH) }),
    onSubmit: async (body) => {
      // A refusal also needs the refetch, because another moderator may have decided first.
      await OPERATIONS_BY_DECISION[decision]({ path: { request_id: requestId }, body }).finally(
        refreshAfterModeration,
      );
      showToast(t(`verification.decisions.${decision}.done`));
      goBack();
    },
  });
}
