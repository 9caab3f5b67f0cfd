import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChatConversation } from "@/api/generated";
import { DeliveryIcon } from "@/components/chat/delivery-icon";
import { ListingThumbnail } from "@/components/chat/listing-thumbnail";
import { getMessagePreview } from "@/components/chat/message-preview";
import { getAvailabilityBadge } from "@/components/listings/listing-badge";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { CountBadge } from "@/components/ui/count-badge";
import { UserName } from "@/components/users/user-name";
import { spacing } from "@/constants/theme";
import { getLatestRow } from "@/hooks/chat/message-rows";
import { messageWrite } from "@/hooks/chat/message-write";
import { getListingAvailability, getThreadKey } from "@/hooks/chat/thread";
import { useAccount } from "@/hooks/use-account";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useNow } from "@/hooks/use-now";
import { usePendingWrites } from "@/state/outbox";
import { formatDayLabel, formatTime } from "@/utils/format-date";
import { joinDetails, joinLabels } from "@/utils/join-text";
import { getUserName } from "@/utils/user-name";

export function ThreadRow({ conversation }: { conversation: ChatConversation }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const account = useAccount();
  const pendingMessages = usePendingWrites(messageWrite, getThreadKey(conversation));
  const { id, listing, partner, lastMessage, unreadCount } = conversation;

  const latestRow = getLatestRow(lastMessage, pendingMessages, account.id);
  const { status, sentAt } = latestRow;
  const isUnread = unreadCount > 0;
  const time = isSameDay(sentAt, now) ? formatTime(sentAt) : formatDayLabel(sentAt, now);
  const badge = getAvailabilityBadge(getListingAvailability(listing), listing.isReserved);
  const subject = joinDetails(badge?.label, listing.title);
  const preview = getMessagePreview(latestRow);
  const labelParts = [
    getUserName(partner),
    subject,
    preview,
    status && t(`chat.status.${status}`),
    time,
    isUnread && t("chat.unread", { unreadCount }),
  ];
  const timeText = (
    <AppText variant="secondary" color={isUnread ? "accentText" : "textSecondary"}>
      {time}
    </AppText>
  );

  return (
    <AppPressable
      aria-label={joinLabels(...labelParts)}
      onPress={() => router.navigate({ pathname: "/chats/[id]", params: { id } })}
      style={styles.row}
    >
      <ListingThumbnail listing={listing} size={60} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <View style={styles.fill}>
            <UserName user={partner} hasTierBadge={false} />
          </View>
          {!isLargeText && timeText}
        </View>
        <AppText variant="secondary" color="text" numberOfLines={1}>
          {subject}
        </AppText>
        <View style={styles.line}>
          {status && <DeliveryIcon status={status} />}
          <AppText
            variant={isUnread ? "secondaryStrong" : "secondary"}
            color={isUnread ? "text" : "textSecondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
        {isLargeText && timeText}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  line: { minHeight: 22, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fill: { flex: 1 },
});
