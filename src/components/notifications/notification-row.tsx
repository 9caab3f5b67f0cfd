import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NotificationItem } from "@/api/generated";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { UserAvatar } from "@/components/users/user-avatar";
import { radii, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useTheme } from "@/hooks/use-theme";
import { formatRelativeTime } from "@/utils/format-date";
import { joinLabels } from "@/utils/join-text";
import { getNotificationContent } from "@/utils/notification-content";

const PICTURE_SIZE = 44;

type NotificationRowProps = { notification: NotificationItem; onPress: () => void };

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, body, icon, tone } = getNotificationContent(notification);
  const time = formatRelativeTime(notification.createdAt, useNow());
  const isUnread = notification.readAt === null;
  const labelParts = [isUnread && t("notifications.unread"), title, body, time];

  return (
    <AppPressable aria-label={joinLabels(...labelParts)} onPress={onPress} style={styles.row}>
      {notification.actor ? (
        <View>
          <UserAvatar user={notification.actor} size={PICTURE_SIZE} />
          <View style={[styles.typeBadge, { backgroundColor: colors.surface }]}>
            <IconDisc icon={icon} tone={tone} size={20} />
          </View>
        </View>
      ) : (
        <IconDisc icon={icon} tone={tone} size={PICTURE_SIZE} />
      )}
      <View style={styles.text}>
        <AppText variant={isUnread ? "bodyStrong" : "body"}>{title}</AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {body}
        </AppText>
        <View style={styles.time}>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
          <AppText variant="small" color={isUnread ? "accentText" : "textSecondary"}>
            {time}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
  },
  typeBadge: { position: "absolute", right: -7, bottom: -7, padding: 2, borderRadius: radii.pill },
  text: { flex: 1, gap: 2, marginLeft: 2 },
  time: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill },
});
