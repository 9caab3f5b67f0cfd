import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Plan } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { spacing, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useTheme } from "@/hooks/use-theme";
import { getAllowance } from "@/utils/plans";

const FEATURES = ["listings", "animals", "photos", "boosts", "badge", "breeding"] as const;

const SYMBOLS = {
  included: { name: "check-bold", color: "success" },
  excluded: { name: "minus", color: "borderStrong" },
  unlimited: { name: "infinity", color: "text" },
} satisfies Record<string, { name: IconName; color: ColorName }>;

type Feature = (typeof FEATURES)[number];
type FeatureValue = number | keyof typeof SYMBOLS;
type PlanComparisonProps = { plans: Plan[]; selectedPlan: Plan };

function getFeatureValue(plan: Plan, feature: Feature): FeatureValue {
  if (feature === "badge") return plan.hasBadge ? "included" : "excluded";
  if (feature === "breeding") return plan.limits.hasBreeding ? "included" : "excluded";
  const allowance = getAllowance(plan.limits, feature);
  return allowance === 0 ? "excluded" : (allowance ?? "unlimited");
}

function FeatureValueView({ value }: { value: FeatureValue }): ReactElement {
  if (typeof value === "number") return <AppText variant="figure">{value}</AppText>;
  return <Icon {...SYMBOLS[value]} size={20} />;
}

/** A table of all plans. At large font scales it lists only the selected plan. */
export function PlanComparison({ plans, selectedPlan }: PlanComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const describeValue = (plan: Plan, feature: Feature) => {
    const value = getFeatureValue(plan, feature);
    return typeof value === "number" ? String(value) : t(`billing.values.${value}`);
  };

  const describeRow = (feature: Feature) =>
    [
      t(`billing.features.${feature}`),
      ...plans.map((plan) => `${t(`billing.tiers.${plan.tier}`)}: ${describeValue(plan, feature)}`),
    ].join(", ");

  const renderCells = (renderContent: (plan: Plan) => ReactNode) =>
    plans.map((plan) => (
      <View
        key={plan.tier}
        style={[styles.cell, plan === selectedPlan && { backgroundColor: colors.accentBackground }]}
      >
        {renderContent(plan)}
      </View>
    ));

  if (isLargeText) {
    return (
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow
            key={feature}
            title={t(`billing.features.${feature}`)}
            value={describeValue(selectedPlan, feature)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" style={styles.label}>
          {t("billing.comparison")}
        </AppText>
        {renderCells((plan) => (
          <AppText variant="caption" color={plan === selectedPlan ? "accentText" : "textSecondary"}>
            {t(`billing.tiers.${plan.tier}`)}
          </AppText>
        ))}
      </View>
      {FEATURES.map((feature) => (
        <View key={feature} accessible aria-label={describeRow(feature)} style={styles.row}>
          <AppText variant="control" style={styles.label}>
            {t(`billing.features.${feature}`)}
          </AppText>
          {renderCells((plan) => (
            <FeatureValueView value={getFeatureValue(plan, feature)} />
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  label: { flex: 1, paddingLeft: spacing.rowInset, paddingRight: spacing.xs, paddingVertical: 11 },
  cell: { width: "17%", alignItems: "center", justifyContent: "center" },
});
