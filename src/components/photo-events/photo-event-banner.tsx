import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PhotoEventSummary } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { openPhotoEvent } from "@/hooks/community/community-routes";
import { useNow } from "@/hooks/use-now";
import { useTheme } from "@/hooks/use-theme";
import { getChannelIllustration } from "@/utils/channel-illustrations";
import { getChannelName } from "@/utils/community";
import { formatEventStatus } from "@/utils/photo-events";

export function PhotoEventBanner({ event }: { event: PhotoEventSummary }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { colors } = useTheme();

  return (
    <AppPressable onPress={() => openPhotoEvent(event.id)} style={styles.banner}>
      <Photo
        mediaId={event.photoId}
        size="medium"
        illustration={getChannelIllustration(event.channel)}
        style={StyleSheet.absoluteFill}
      />
      <Pill
        tone="accentSolid"
        icon="camera"
        label={t("photoEvents.bannerLabel", { status: formatEventStatus(event, now) })}
        style={styles.pill}
      />
      <View style={styles.text}>
        <LinearGradient
          colors={[colors.transparent, colors.scrim]}
          locations={[0, 0.55]}
          style={StyleSheet.absoluteFill}
        />
        <AppText variant="title" color="onPhoto" numberOfLines={2}>
          {event.theme}
        </AppText>
        <AppText variant="secondary" color="onPhoto" numberOfLines={2}>
          {getChannelName(event.channel)} ·{" "}
          {t("photoEvents.entryCount", { count: event.entryCount })}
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
  pill: { margin: spacing.md },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxxl, paddingBottom: spacing.md },
});
