import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { useGoBack } from "@/hooks/use-go-back";

type NotFoundStateProps = Partial<Pick<EmptyStateProps, "title" | "message" | "action">>;

export function NotFoundState({ title, message, action }: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <EmptyState
      illustration="chameleon"
      title={title ?? t("ui.notFound.title")}
      message={message ?? t("ui.notFound.message")}
      action={action ?? { label: t("ui.notFound.action"), onPress: goBack }}
    />
  );
}
