import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";

type PageHeaderProps = { title: string; actions?: ReactNode };

/** The header of a tab's root screen. Includes the offline banner. */
export function PageHeader({ title, actions }: PageHeaderProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={isNarrowScreen ? "detailTitle" : "pageTitle"}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  title: { flex: 1 },
});
