import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";

/** An empty state whose action adds the first animal. */
export function NoAnimalsState(props: Omit<EmptyStateProps, "action">): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      {...props}
      action={{
        label: t("animals.list.emptyAction"),
        icon: "plus",
        onPress: () => router.navigate("/animals/new"),
      }}
    />
  );
}
