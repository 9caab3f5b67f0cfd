import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PhotoEventSummary } from "@/api/generated";
import { ChannelDrawing } from "@/components/community/channel-drawing";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { openPhotoEvent } from "@/hooks/community/community-routes";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useNow } from "@/hooks/use-now";
import { useTheme } from "@/hooks/use-theme";
import { getChannelName } from "@/utils/community";
import { joinDetails } from "@/utils/join-text";
import { formatEventStatus } from "@/utils/photo-events";

export function PhotoEventBanner({ event }: { event: PhotoEventSummary }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const drawingSize = useIsNarrowScreen() || isLargeText ? 88 : 140;
  const textColor = event.photoId ? "onPhoto" : undefined;

  return (
    <AppPressable onPress={() => openPhotoEvent(event.id)} style={styles.banner}>
      {event.photoId ? (
        <Photo mediaId={event.photoId} size="medium" style={StyleSheet.absoluteFill} />
      ) : (
        <ChannelDrawing
          channel={event.channel}
          size={drawingSize}
          style={[StyleSheet.absoluteFill, styles.drawing]}
        />
      )}
      <Pill
        tone="accentSolid"
        icon="camera"
        label={t("photoEvents.bannerLabel", { status: formatEventStatus(event, now) })}
        style={styles.pill}
      />
      <View style={[styles.text, !event.photoId && { marginRight: drawingSize, paddingTop: 0 }]}>
        {!!event.photoId && (
          <LinearGradient
            colors={[colors.transparent, colors.scrim]}
            locations={[0, 0.55]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <AppText variant="title" color={textColor} numberOfLines={2}>
          {event.theme}
        </AppText>
        <AppText variant="secondary" color={textColor} numberOfLines={2}>
          {joinDetails(
            getChannelName(event.channel),
            event.entryCount > 0 && t("photoEvents.entryCount", { count: event.entryCount }),
          )}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    minHeight: 176,
    justifyContent: "space-between",
    borderRadius: radii.panel,
    overflow: "hidden",
  },
  drawing: { alignItems: "flex-end", justifyContent: "flex-end", padding: spacing.md },
  pill: { margin: spacing.md },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxxl, paddingBottom: spacing.md },
});
