import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { formatPortion, sumPortions, type Portion } from "@/utils/foods";

/** What to thaw or prepare for `portions`. Renders nothing without any. */
export function FoodTotals({ portions }: { portions: Portion[] }): ReactNode {
  const { t } = useTranslation();
  if (portions.length === 0) return null;

  return (
    <Panel accessible>
      <AppText variant="caption">{t("records.foodTotals")}</AppText>
      <View style={styles.totals}>
        {sumPortions(portions).map((total) => (
          <Pill key={total.food} tone="accent" label={formatPortion(total)} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
