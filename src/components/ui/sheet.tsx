import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import type { ButtonAction } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { KeyboardScrollContent } from "@/components/ui/keyboard-scroll-content";
import { TextButton } from "@/components/ui/text-button";
import { MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";
import { useTheme } from "@/hooks/use-theme";

const HAS_NATIVE_GRABBER = Platform.OS === "ios";

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** A text action beside the close button. */
  headerAction?: ButtonAction;
  footer?: ReactNode;
  /** Set to false when `children` bring their own list. They then get no gutter. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The content of a route in `sheets/` or `half-sheets/`. */
export function Sheet({
  title,
  subtitle,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();

  // On iOS, react-native-screens stretches a scroll view over the footer if it is a direct child of
  // the sheet or on its chain of first subviews. The two non-collapsable views prevent both.
  return (
    <View collapsable={false} style={[styles.sheet, { backgroundColor: colors.background }]}>
      <View collapsable={false} style={styles.header}>
        {!HAS_NATIVE_GRABBER && (
          <View style={[styles.grabber, { backgroundColor: colors.border }]} />
        )}
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                color="textSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {headerAction && (
            <TextButton {...headerAction} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
          )}
          <IconButton icon="close" label={t("ui.close")} onPress={goBack} />
        </View>
      </View>
      {isScrollable ? (
        // Only the iOS sheet extends behind the keyboard. The frame of any other ends above it.
        <KeyboardScrollContent footer={footer} isBehindKeyboard={Platform.OS === "ios"}>
          {children}
        </KeyboardScrollContent>
      ) : (
        <>
          <View style={styles.content}>{children}</View>
          {!!footer && <BottomBar>{footer}</BottomBar>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 20,
    paddingBottom: spacing.md,
  },
  grabber: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: radii.pill,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  content: { flex: 1 },
});
