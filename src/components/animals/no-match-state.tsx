import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";

export function NoMatchState({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      isCompact
      illustration="chameleon"
      title={t("animals.list.noMatchTitle")}
      message={t("animals.list.noMatchMessage")}
      action={{ label: t("animals.list.reset"), onPress: onReset }}
    />
  );
}
