import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entitlement } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useTheme } from "@/hooks/use-theme";
import { formatLongDate } from "@/utils/format-date";

export function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { tier, source, validUntil } = entitlement;

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.accentBackground }]}>
      <View style={styles.text}>
        <AppText variant="caption" color="accentText">
          {t("billing.current.caption")}
        </AppText>
        <AppText variant="title">
          {t("common.appName")} {t(`billing.tiers.${tier}`)}
        </AppText>
        <AppText variant="secondary" color="text">
          {source && validUntil
            ? t(`billing.current.${source}`, { date: formatLongDate(validUntil) })
            : t("billing.current.free")}
        </AppText>
      </View>
      {!isLargeText && !isNarrowScreen && <Illustration name="sun" size={80} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: 2 },
});
