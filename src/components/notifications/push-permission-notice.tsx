import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { usePushPermission } from "@/hooks/notifications/use-push-permission";

export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { isMissing, requestPermission } = usePushPermission();
  if (!isMissing) return null;

  return (
    <Notice
      tone="accent"
      icon="bell-off-outline"
      title={t("notifications.permission.title")}
      message={t("notifications.permission.message")}
      action={{ label: t("notifications.permission.allow"), onPress: requestPermission }}
    />
  );
}
