import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmailField } from "@/components/form/email-field";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { TextButton } from "@/components/ui/text-button";
import { useSignInForm } from "@/hooks/auth/use-sign-in-form";

export function SignInScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const form = useSignInForm(initialEmail);

  return (
    <FormScreen form={form} submitLabel={t("auth.signIn.submit")} shouldConfirmDiscard={false}>
      <ScreenIntro
        illustration="agama"
        title={t("auth.signIn.title")}
        message={t("auth.signIn.message")}
      />
      <EmailField textContentType="username" returnKeyType="next" />
      <TextField
        name="password"
        label={t("common.password")}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <TextButton
        label={t("auth.passwordReset.title")}
        onPress={() =>
          router.navigate({ pathname: "/reset-password", params: { email: form.values.email } })
        }
      />
    </FormScreen>
  );
}
