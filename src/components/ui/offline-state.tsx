import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="tortoise"
      title={t("ui.offline.title")}
      message={t("ui.offline.message")}
      action={{ label: t("ui.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
