import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useGoBack } from "@/hooks/use-go-back";

/** Replaces a screen that the user may not use. */
export function LockedScreen({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        illustration="tortoise"
        title={title}
        message={message}
        action={{ label: t("ui.notFound.action"), onPress: goBack }}
      />
    </Screen>
  );
}
