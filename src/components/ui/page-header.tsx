import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { sizes, spacing } from "@/constants/theme";

/** Below this width, the longest tab title does not fit beside two actions at full size. */
const MIN_FULL_SIZE_WIDTH = 360;

type PageHeaderProps = { title: string; actions?: ReactNode };

/** The header of a tab's root screen. Includes the offline banner. */
export function PageHeader({ title, actions }: PageHeaderProps): ReactElement {
  const { width } = useWindowDimensions();

  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={width < MIN_FULL_SIZE_WIDTH ? "detailTitle" : "pageTitle"}
          numberOfLines={1}
          adjustsFontSizeToFit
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
