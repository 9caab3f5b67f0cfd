import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxField } from "@/components/form/checkbox-field";
import { EmailField } from "@/components/form/email-field";
import { FormScreen } from "@/components/form/form-screen";
import { PostcodeField } from "@/components/form/postcode-field";
import { TextField } from "@/components/form/text-field";
import { LegalLinks } from "@/components/legal/legal-links";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { TextButton } from "@/components/ui/text-button";
import { useSignUpForm } from "@/hooks/auth/use-sign-up-form";
import { MIN_PASSWORD_LENGTH } from "@/utils/validation";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, step } = useSignUpForm();
  const isFirstStep = step === "credentials";

  return (
    <FormScreen
      form={form}
      title={t("auth.signUp.title")}
      subtitle={t("auth.signUp.step", { number: isFirstStep ? 1 : 2 })}
      submitLabel={isFirstStep ? t("common.next") : t("auth.signUp.title")}
      shouldConfirmDiscard={false}
    >
      <ScreenIntro
        illustration={isFirstStep ? "egg" : "chameleon"}
        title={t(`auth.signUp.${step}.title`)}
        message={t(`auth.signUp.${step}.message`)}
      />
      {isFirstStep ? (
        <>
          <EmailField textContentType="username" returnKeyType="next" />
          <TextField
            name="password"
            label={t("common.password")}
            hint={t("auth.signUp.passwordHint", { length: MIN_PASSWORD_LENGTH })}
            isPassword
            autoComplete="new-password"
            returnKeyType="next"
            onSubmitEditing={form.submitForm}
          />
          <TextButton
            label={t("auth.welcome.signIn")}
            onPress={() =>
              router.replace({ pathname: "/sign-in", params: { email: form.values.email } })
            }
          />
        </>
      ) : (
        <>
          <TextField
            name="displayName"
            label={t("auth.signUp.displayName")}
            hint={t("auth.signUp.displayNameHint")}
            autoComplete="nickname"
            autoCapitalize="words"
            returnKeyType="next"
          />
          <PostcodeField hint={t("auth.signUp.postcodeHint")} />
          <CheckboxField name="consentAccepted" label={t("auth.signUp.consent")} />
          <LegalLinks pages={["terms", "privacy"]} />
        </>
      )}
    </FormScreen>
  );
}
