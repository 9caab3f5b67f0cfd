import Joi from "joi";
import { useTranslation } from "react-i18next";

import { undoLogEntry } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";

import { refreshAfterModeration } from "./moderation-cache";
import { reasonSchema } from "./reason-schema";

const schema = Joi.object({ reason: reasonSchema });

type UndoFormValues = { reason: string };

export function useUndoForm(entryId: string): Form<UndoFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return useForm({
    initialValues: { reason: "" },
    schema,
    onSubmit: async (body) => {
      await undoLogEntry({ path: { entry_id: entryId }, body }).finally(refreshAfterModeration);
      showToast(t("moderation.undo.done"));
      goBack();
    },
  });
}
