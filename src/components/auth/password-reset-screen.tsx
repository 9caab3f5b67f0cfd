import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmailField } from "@/components/form/email-field";
import { FormScreen } from "@/components/form/form-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { usePasswordResetForm } from "@/hooks/auth/use-password-reset-form";
import { useGoBack } from "@/hooks/use-go-back";

export function PasswordResetScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, requestedEmail } = usePasswordResetForm(initialEmail);

  if (requestedEmail) {
    return (
      <Screen>
        <ScreenHeader />

        <EmptyState
          title={t("auth.passwordReset.sentTitle")}
          message={t("auth.passwordReset.sentMessage", { email: requestedEmail })}
          action={{ label: t("auth.passwordReset.backToSignIn"), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t("auth.passwordReset.submit")}
      shouldConfirmDiscard={false}
    >
      <ScreenIntro
        illustration="tortoise"
        title={t("auth.passwordReset.title")}
        message={t("auth.passwordReset.message")}
      />
      <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
