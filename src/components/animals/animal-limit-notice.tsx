import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";

export function AnimalLimitNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="accent"
      icon="lock-outline"
      message={message}
      action={{ label: t("animals.actions.upgrade"), onPress: () => showUpgradePrompt("animals") }}
    />
  );
}
