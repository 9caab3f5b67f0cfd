import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { usePasswordForm } from "@/hooks/account/use-password-form";
import { MIN_PASSWORD_LENGTH } from "@/utils/validation";

import { PasswordResetButton } from "./password-reset-button";

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordForm();

  return (
    <FormScreen form={form} title={t("account.password.title")}>
      <TextField
        name="password"
        label={t("account.password.current")}
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
      />
      <TextField
        name="newPassword"
        label={t("account.password.new")}
        hint={t("auth.signUp.passwordHint", { length: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Notice icon="cellphone-lock" message={t("account.password.notice")} />
      <PasswordResetButton />
    </FormScreen>
  );
}
