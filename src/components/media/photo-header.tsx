import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { ScreenHeader } from "@/components/ui/screen-header";
import { MAX_BAR_FONT_SCALE, sizes } from "@/constants/theme";
import { usePhotoHeaderHeight } from "@/hooks/media/use-photo-header";
import { useTheme } from "@/hooks/use-theme";

const FADE_DURATION_MS = 150;

type PhotoHeaderProps = {
  title: string;
  hasPhotos: boolean;
  /** From `usePhotoHeader`. */
  isCollapsed: boolean;
  /** Icon buttons opposite the back button. */
  actions?: ReactNode;
};

/** Floats over a photo carousel, and becomes an opaque bar with `title` while `isCollapsed`. */
export function PhotoHeader({
  title,
  hasPhotos,
  isCollapsed,
  actions,
}: PhotoHeaderProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const barHeight = usePhotoHeaderHeight();
  const isStatusBarOverPhoto = hasPhotos && !isCollapsed;

  return (
    <>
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
          <AppText
            aria-hidden
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </ScreenHeader>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  opaqueBar: { borderBottomWidth: sizes.hairline, pointerEvents: "auto" },
});
