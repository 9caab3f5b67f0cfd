import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ModerationAction } from "@/api/generated";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { AppText } from "@/components/ui/app-text";
import { MAX_REASON_LENGTH } from "@/hooks/moderation/reason-schema";
import { useUndoForm } from "@/hooks/moderation/use-undo-form";
import { isDecision, isDismissal } from "@/utils/moderation";

export type UndoTarget = { entryId: string; action: ModerationAction };

export function UndoSheet({ entryId, action }: UndoTarget): ReactElement {
  const { t } = useTranslation();
  const form = useUndoForm(entryId);
  const isVerification = action === "approve_verification" || action === "reject_verification";
  const isUserNotified = isVerification || (isDecision(action) && !isDismissal(action));

  return (
    <FormSheet
      form={form}
      title={t("moderation.undo.title")}
      submitLabel={t("moderation.undo.submit")}
    >
      <AppText color="textSecondary">
        {t(`moderation.undo.effects.${action}`, {
          defaultValue: t("moderation.undo.defaultEffect"),
        })}
      </AppText>
      <TextField
        name="reason"
        label={t("moderation.reason")}
        hint={isUserNotified ? t("moderation.undo.userHint") : t("moderation.undo.logHint")}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
