import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IllustrationName } from "@/components/illustrations/illustration";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { AppText } from "@/components/ui/app-text";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

const FADE_DURATION_MS = 150;

type PhotoHeaderLayoutProps = {
  title: string;
  mediaIds: string[];
  illustration: IllustrationName;
  /** Icon buttons opposite the back button. */
  actions?: ReactNode;
  onRefresh: () => unknown;
  children: ReactNode;
};

/**
 * Content below a photo carousel, for a `Screen` with `edges={[]}`. The header floats over the
 * photos, and becomes an opaque bar with `title` once they have scrolled away.
 */
export function PhotoHeaderLayout({
  title,
  mediaIds,
  illustration,
  actions,
  onRefresh,
  children,
}: PhotoHeaderLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const collapseOffset = useWindowDimensions().width / PHOTO_ASPECT_RATIO - barHeight;
  const isStatusBarOverPhoto = mediaIds.length > 0 && !isCollapsed;

  return (
    <>
      <ScrollContent
        hasGutter={false}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        scrollEventThrottle={16}
      >
        <PhotoCarousel mediaIds={mediaIds} illustration={illustration} />
        <View style={styles.content}>{children}</View>
      </ScrollContent>
      {isStatusBarOverPhoto && isFocused && <StatusBar style="light" />}
      {isStatusBarOverPhoto && (
        <LinearGradient
          colors={[colors.backdrop, colors.transparent]}
          style={[styles.bar, { height: barHeight }]}
        />
      )}
      {isCollapsed && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[
            styles.bar,
            styles.opaqueBar,
            { height: barHeight, backgroundColor: colors.background, borderColor: colors.border },
          ]}
        />
      )}
      <ScreenHeader isFloating actions={actions}>
        {isCollapsed && (
          <AppText aria-hidden variant="title" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </ScreenHeader>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  bar: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  opaqueBar: { borderBottomWidth: sizes.hairline, pointerEvents: "auto" },
});
