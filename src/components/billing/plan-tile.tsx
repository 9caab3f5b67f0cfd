import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Plan, Tier } from "@/api/generated";
import { Illustration, type IllustrationName } from "@/components/illustrations/illustration";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useTheme } from "@/hooks/use-theme";
import { formatPrice } from "@/utils/format-number";

const ILLUSTRATIONS_BY_TIER: Record<Tier, IllustrationName> = {
  free: "egg",
  plus: "gecko",
  pro: "chameleon",
};

type PlanTileProps = { plan: Plan; isSelected: boolean; onSelect: () => void };

export function PlanTile({ plan, isSelected, onSelect }: PlanTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const name = t(`billing.tiers.${plan.tier}`);
  const price = formatPrice(plan.priceCents);
  const period = t(`billing.period.${plan.tier === "free" ? "permanent" : plan.period}`);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${price} ${period}`}
      onPress={onSelect}
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isSelected && { borderColor: colors.accent, boxShadow: `0 0 0 1.5px ${colors.accent}` },
      ]}
    >
      <Illustration name={ILLUSTRATIONS_BY_TIER[plan.tier]} size={72} />
      <View style={!isLargeText && styles.centered}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="figure">{price}</AppText>
        <AppText variant="secondary">{period}</AppText>
      </View>
      {isSelected && (
        <View style={[styles.checkmark, { backgroundColor: colors.accent }]}>
          <Icon name="check-bold" size={12} color="onAccent" allowFontScaling={false} />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
  },
  wideTile: { flexDirection: "row", gap: spacing.lg, paddingHorizontal: spacing.lg },
  centered: { alignItems: "center" },
  checkmark: { position: "absolute", top: -6, right: -4, padding: 3, borderRadius: radii.pill },
});
