import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { EmailField } from "@/components/form/email-field";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { TextButton } from "@/components/ui/text-button";
import { useSignInForm } from "@/hooks/auth/use-sign-in-form";

export function SignInScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const form = useSignInForm(initialEmail);
  const passwordRef = useRef<TextInput>(null);

  return (
    <FormScreen form={form} submitLabel={t("auth.signIn.submit")} shouldConfirmDiscard={false}>
      <ScreenIntro
        illustration="agama"
        title={t("auth.signIn.title")}
        message={t("auth.signIn.message")}
      />
      <EmailField
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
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
