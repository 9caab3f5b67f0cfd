import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tier } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { useTheme } from "@/hooks/use-theme";

/** Renders nothing for the free tier. */
export function TierBadge({ tier }: { tier: Tier }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (tier === "free") return null;
  const isPro = tier === "pro";

  return (
    <View style={styles.container}>
      <View
        style={[styles.badge, { backgroundColor: isPro ? colors.text : colors.accentBackground }]}
      >
        <AppText
          variant="caption"
          color={isPro ? "background" : "accentText"}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {t(`billing.tiers.${tier}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 5 },
  label: { fontWeight: "700", letterSpacing: 0.8 },
});
