import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasswordResetButton } from "@/components/account/password-reset-button";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { useDeletionForm } from "@/hooks/privacy/use-deletion-form";
import { useAccount } from "@/hooks/use-account";

export function DeletionConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const form = useDeletionForm();

  return (
    <FormScreen
      form={form}
      title={t("privacy.deletion.title")}
      submitLabel={t("privacy.deletion.submit")}
      submitIcon="trash-can-outline"
      submitVariant="danger"
      shouldConfirmDiscard={false}
    >
      <Notice
        tone="danger"
        title={t("privacy.deletion.confirmation.title")}
        message={t("privacy.deletion.confirmation.message", { email })}
      />
      <TextField
        name="password"
        label={t("account.password.current")}
        isPassword
        autoComplete="current-password"
      />
      <PasswordResetButton />
    </FormScreen>
  );
}
