import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { MAX_BAR_FONT_SCALE, spacing } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Custom content in the title's position. */
  children?: ReactNode;
  actions?: ReactNode;
  backIcon?: "back" | "close";
  /** Floats over a photo. Render it after the scrolling content, in a `Screen` with `edges={[]}`. */
  isFloating?: boolean;
};

/** The header of a pushed screen. Includes the offline banner, unless it floats. */
export function ScreenHeader({
  title,
  subtitle,
  children,
  actions,
  backIcon = "back",
  isFloating = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={isFloating && [styles.floating, { top: insets.top }]}>
      <View style={styles.header}>
        <IconButton
          icon={backIcon === "back" ? "chevron-left" : "close"}
          label={backIcon === "back" ? t("ui.back") : t("ui.close")}
          onPress={goBack}
        />
        <View style={styles.content}>
          {!!title && (
            <AppText
              role="heading"
              variant="title"
              numberOfLines={subtitle ? 1 : 2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
          {!!subtitle && (
            <AppText
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {actions}
      </View>
      {!isFloating && <OfflineBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  content: { flex: 1, marginLeft: spacing.xs, pointerEvents: "box-none" },
});
