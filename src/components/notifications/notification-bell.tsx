import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadNotificationCount } from "@/hooks/notifications/use-unread-notification-count";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell-outline"
      label={t("notifications.title")}
      badgeCount={unreadCount}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
