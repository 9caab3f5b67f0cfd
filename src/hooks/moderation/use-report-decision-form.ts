import Joi from "joi";
import { useTranslation } from "react-i18next";

import { decideReport, type ModerationAction } from "@/api/generated";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

import { refreshAfterModeration } from "./moderation-cache";
import { reasonSchema } from "./reason-schema";

export type DecisionValues = { action: ModerationAction | null; reason: string };

const schema = Joi.object({ action: Joi.string().required(), reason: reasonSchema });

export function useReportDecisionForm(reportId: string): Form<DecisionValues> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();

  const confirmRevocation = () =>
    dialogs.confirm({
      title: t("moderation.decision.confirmRevocation"),
      message: t("moderation.decision.options.revoke_proof.effect"),
      confirmLabel: t("moderation.decision.options.revoke_proof.title"),
      isDestructive: true,
    });

  return useForm<DecisionValues>({
    initialValues: { action: null, reason: "" },
    schema,
    onSubmit: async ({ action, reason }) => {
      if (!action) return false;
      if (action === "revoke_proof" && !(await confirmRevocation())) return false;
      // A refusal also needs the refetch, because another moderator may have decided first.
      const { data: entry } = await sendCreate({
        content: { action, reason },
        create: (body) => decideReport({ path: { report_id: reportId }, body }),
      }).finally(refreshAfterModeration);
      showToast(t(`moderation.actions.${entry.action}`));
      goBack();
      return true;
    },
  });
}
