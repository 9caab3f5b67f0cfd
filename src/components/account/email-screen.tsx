import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasswordResetButton } from "@/components/account/password-reset-button";
import { EmailField } from "@/components/form/email-field";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { useEmailForm } from "@/hooks/account/use-email-form";
import { useFreshAccount } from "@/hooks/account/use-fresh-account";
import { useAccount } from "@/hooks/use-account";

import { PendingEmailScreen } from "./pending-email-screen";

export function EmailScreen(): ReactElement {
  const { email, pendingEmail } = useFreshAccount();

  return pendingEmail ? (
    <PendingEmailScreen email={email} pendingEmail={pendingEmail} />
  ) : (
    <EmailForm />
  );
}

function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const { email, isEmailConfirmed } = useAccount();
  const form = useEmailForm();

  return (
    <FormScreen
      form={form}
      title={t("account.email.title")}
      submitLabel={t("account.email.submit")}
    >
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={email}
          subtitle={t("account.email.current")}
          accessory={
            isEmailConfirmed && <Pill tone="success" label={t("account.email.confirmed")} />
          }
        />
      </ListGroup>
      <EmailField
        label={t("account.email.new")}
        hint={t("account.email.newHint")}
        returnKeyType="next"
      />
      <TextField
        name="password"
        label={t("account.password.current")}
        hint={t("account.email.passwordHint")}
        isPassword
        autoComplete="current-password"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <PasswordResetButton />
    </FormScreen>
  );
}
