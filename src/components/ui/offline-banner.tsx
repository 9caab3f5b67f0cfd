import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { radii, spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTheme } from "@/hooks/use-theme";

/** Renders nothing while online. `PageHeader` and `ScreenHeader` already include it. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="cloud-off-outline" size={16} color="textSecondary" />
      <AppText variant="secondary" style={styles.label}>
        {t("ui.offline.banner")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  label: { flexShrink: 1 },
});
