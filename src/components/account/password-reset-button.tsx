import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { requestPasswordResetMutation } from "@/api/generated/@tanstack/react-query.gen";
import { TextButton } from "@/components/ui/text-button";
import { useAccount } from "@/hooks/use-account";
import { showToast } from "@/state/toast";

export function PasswordResetButton(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const resetMutation = useMutation({
    ...requestPasswordResetMutation(),
    onSuccess: () => showToast(t("account.password.resetSent", { email })),
  });

  return (
    <TextButton
      label={t("auth.passwordReset.title")}
      isLoading={resetMutation.isPending}
      onPress={() => resetMutation.mutate({ body: { email } })}
    />
  );
}
