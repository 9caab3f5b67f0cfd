import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { EmptyState } from "@/components/ui/empty-state";

type ErrorStateProps = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="lamp"
      title={t("ui.error.title")}
      message={getErrorMessage(error)}
      action={{ label: t("ui.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
