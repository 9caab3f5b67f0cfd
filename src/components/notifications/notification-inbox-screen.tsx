import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { createBrowseAction } from "@/hooks/market/browse-action";
import { useNotificationInbox } from "@/hooks/notifications/use-notification-inbox";

import { NotificationRow } from "./notification-row";

export function NotificationInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, unreadCount, openNotification, markAllRead, isMarkingAllRead } =
    useNotificationInbox();

  return (
    <Screen>
      <ScreenHeader
        title={t("notifications.title")}
        actions={
          <IconButton
            icon="cog-outline"
            label={t("notifications.settings.title")}
            onPress={() => router.navigate("/account/notification-settings")}
          />
        }
      />
      <PagedList
        query={query}
        isGrouped
        header={
          unreadCount > 0 && (
            <Section
              caption={t("notifications.unreadCount", { unreadCount })}
              action={{
                label: t("notifications.markAllRead"),
                onPress: markAllRead,
                isLoading: isMarkingAllRead,
              }}
            />
          )
        }
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            illustration="tortoise"
            title={t("notifications.empty.title")}
            message={t("notifications.empty.message")}
            action={createBrowseAction(t)}
          />
        }
      />
    </Screen>
  );
}
