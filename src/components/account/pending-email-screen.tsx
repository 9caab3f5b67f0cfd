import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { setCachedAccount } from "@/api/authentication";
import { cancelEmailChangeMutation } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations } from "@/api/query-client";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";

type PendingEmailScreenProps = { email: string; pendingEmail: string };

export function PendingEmailScreen({ email, pendingEmail }: PendingEmailScreenProps): ReactElement {
  const { t } = useTranslation();
  const cancelMutation = useMutation({
    ...cancelEmailChangeMutation(),
    onSuccess: setCachedAccount,
  });

  return (
    <Screen>
      <ScreenHeader title={t("account.email.title")} />
      <ScrollContent onRefresh={() => invalidateOperations("getAccount")}>
        <EmptyState
          illustration="gecko"
          title={t("account.email.pendingTitle")}
          message={t("account.email.pendingMessage", { email, pendingEmail })}
        />
        <Notice tone="neutral" message={t("account.email.pendingHint")} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t("account.email.cancel")}
          variant="secondary"
          isLoading={cancelMutation.isPending}
          onPress={() => cancelMutation.mutate({})}
        />
      </BottomBar>
    </Screen>
  );
}
