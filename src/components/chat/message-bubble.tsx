import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DeliveryIcon } from "@/components/chat/delivery-icon";
import { getMessagePreview } from "@/components/chat/message-preview";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { radii, sizes, spacing } from "@/constants/theme";
import { hasImage, type MessageRow } from "@/hooks/chat/message-rows";
import { useMessageMenu } from "@/hooks/chat/use-message-menu";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { useTheme } from "@/hooks/use-theme";
import { useServices } from "@/services/services-context";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import { formatTime } from "@/utils/format-date";
import { joinLabels } from "@/utils/join-text";

const TAIL_RADIUS = 6;

type MessageBubbleProps = { row: MessageRow; partnerName: string };

export function MessageBubble({ row, partnerName }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { outboxFiles } = useServices();
  const showMenu = useMessageMenu(row);
  const { text, status, message, pendingMessage } = row;
  const imageId = message?.imageId;
  const imageFileName = pendingMessage?.payload.imageFileName;
  const time = formatTime(row.sentAt);
  const statusLabel = status && t(`chat.status.${status}`);
  const summary = `${status ? t("chat.you") : partnerName}: ${getMessagePreview(row)}`;

  function handlePress(): void {
    if (imageId) openPhotoViewer({ mediaIds: [imageId], isPrivate: true });
    else if (status === "failed") showMenu?.();
  }

  const sideStyle = status
    ? [
        styles.own,
        { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
      ]
    : [styles.received, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <AppPressable
      aria-label={joinLabels(summary, time, statusLabel)}
      accessibilityActions={showMenu && [{ name: "longpress", label: t("common.more") }]}
      onAccessibilityAction={showMenu}
      onPress={handlePress}
      onLongPress={showMenu}
      style={[styles.bubble, sideStyle, hasImage(row) && styles.imageBubble]}
    >
      {!!imageId && <Photo mediaId={imageId} size="medium" isPrivate style={styles.image} />}
      {!!imageFileName && (
        <Image source={{ uri: outboxFiles.getFileUri(imageFileName) }} style={styles.image} />
      )}
      <View style={styles.content}>
        {message?.isRemoved && (
          <AppText color="textSecondary" isItalic>
            {t("chat.message.removed")}
          </AppText>
        )}
        {!!text && <AppText>{text}</AppText>}
        <View style={styles.footer}>
          <AppText variant="small" color={status === "failed" ? "danger" : "textSecondary"}>
            {pendingMessage ? statusLabel : time}
          </AppText>
          {status && <DeliveryIcon status={status} />}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    padding: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS },
  received: { alignSelf: "flex-start", borderBottomLeftRadius: TAIL_RADIUS },
  imageBubble: { width: 236 },
  image: { width: "100%", aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.control },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
});
