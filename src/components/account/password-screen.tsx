import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { requestPasswordResetMutation } from "@/api/generated/@tanstack/react-query.gen";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import { usePasswordForm } from "@/hooks/account/use-password-form";
import { useAccount } from "@/hooks/use-account";
import { showToast } from "@/state/toast";
import { MIN_PASSWORD_LENGTH } from "@/utils/validation";

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const form = usePasswordForm();
  const resetMutation = useMutation({
    ...requestPasswordResetMutation(),
    onSuccess: () => showToast(t("account.password.resetSent", { email })),
  });

  return (
    <FormScreen form={form} title={t("account.password.title")}>
      <TextField
        name="password"
        label={t("account.password.current")}
        isPassword
        autoComplete="current-password"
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
      <TextButton
        label={t("auth.passwordReset.title")}
        isLoading={resetMutation.isPending}
        onPress={() => resetMutation.mutate({ body: { email } })}
      />
    </FormScreen>
  );
}
