import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { resendConfirmationMailMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/use-account";
import { showToast } from "@/state/toast";

export function EmailConfirmationNotice(): ReactNode {
  const { t } = useTranslation();
  const { email, isEmailConfirmed } = useAccount();
  const resendMutation = useMutation({
    ...resendConfirmationMailMutation(),
    onSuccess: () => showToast(t("auth.confirmation.sent")),
  });
  if (isEmailConfirmed) return null;

  return (
    <Notice
      tone="accent"
      icon="email-alert-outline"
      title={t("auth.confirmation.title")}
      message={t("auth.confirmation.message", { email })}
      action={{
        label: t("auth.confirmation.resend"),
        isLoading: resendMutation.isPending,
        onPress: () => resendMutation.mutate({}),
      }}
    />
  );
}
