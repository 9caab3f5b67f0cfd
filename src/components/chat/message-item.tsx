import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateErrorCode } from "@/api/errors";
import { MessageBubble } from "@/components/chat/message-bubble";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import type { MessageRow } from "@/hooks/chat/message-rows";
import type { PendingMessage } from "@/hooks/chat/message-write";
import { useDiscardMessage } from "@/hooks/chat/use-discard-message";
import { useNow } from "@/hooks/use-now";
import { retryWrite } from "@/state/outbox";
import { formatDayLabel } from "@/utils/format-date";

type MessageItemProps = { row: MessageRow; partnerName: string };

/** A bubble with its day separator, safety note and failure actions. */
export function MessageItem({ row, partnerName }: MessageItemProps): ReactElement {
  const { t } = useTranslation();
  const safetyNote = row.message?.safetyNote;

  return (
    <View style={styles.item}>
      {row.isFirstOfDay && <DaySeparator sentAt={row.sentAt} />}
      <MessageBubble row={row} partnerName={partnerName} />
      {safetyNote && (
        <Notice
          icon="shield-alert-outline"
          title={t(`chat.safety.${safetyNote}.title`)}
          message={t(`chat.safety.${safetyNote}.message`)}
        />
      )}
      {row.pendingMessage?.status === "failed" && <FailureActions {...row.pendingMessage} />}
    </View>
  );
}

function DaySeparator({ sentAt }: { sentAt: string }): ReactElement {
  const now = useNow();

  return (
    <AppText role="heading" variant="caption" align="center" style={styles.day}>
      {formatDayLabel(sentAt, now)}
    </AppText>
  );
}

function FailureActions({ clientId, errorCode }: PendingMessage): ReactElement {
  const { t } = useTranslation();
  const discardMessage = useDiscardMessage();

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="secondary" color="danger" align="right">
        {translateErrorCode(errorCode ?? "unexpected")}
      </AppText>
      <View style={styles.failureActions}>
        <TextButton
          label={t("chat.message.discard")}
          color="textSecondary"
          onPress={() => discardMessage(clientId)}
        />
        <TextButton label={t("chat.message.retry")} onPress={() => retryWrite(clientId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.xs },
  day: { paddingTop: spacing.xs },
  failure: { alignItems: "flex-end" },
  failureActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.xl,
  },
});
