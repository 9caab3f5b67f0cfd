import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { IllustrationName } from "@/components/illustrations/illustration";
import { spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { useTheme } from "@/hooks/use-theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

import { Photo } from "./photo";
import { PhotoPager, type PhotoPage } from "./photo-pager";

type PhotoCarouselProps = {
  mediaIds: string[];
  /** Shown when `mediaIds` is empty. */
  illustration?: IllustrationName;
  /** Fades the lower edge into the screen's background. */
  isFaded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PhotoCarousel({
  mediaIds,
  illustration,
  isFaded = false,
  style,
}: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const fade = isFaded && (
    // A gradient from "transparent", which is black, would pass through gray.
    <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
  );

  const renderPage = ({ mediaId, index, size, label }: PhotoPage) => (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t("media.viewer.openHint")}
      onPress={() => openPhotoViewer({ mediaIds, initialIndex: index })}
    >
      <Photo mediaId={mediaId} size="medium" style={size} />
      {fade}
    </Pressable>
  );

  return (
    <View
      style={[styles.carousel, styles.photoRatio, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {mediaIds.length === 0 ? (
        <Photo mediaId={null} illustration={illustration} style={StyleSheet.absoluteFill} />
      ) : (
        // The key returns to the first page after the photos were edited.
        <PhotoPager
          key={mediaIds.join()}
          mediaIds={mediaIds}
          renderPage={renderPage}
          counterStyle={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { width: "100%", overflow: "hidden" },
  photoRatio: { aspectRatio: PHOTO_ASPECT_RATIO },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: "32%" },
  counter: { right: spacing.gutter, bottom: spacing.md },
});
