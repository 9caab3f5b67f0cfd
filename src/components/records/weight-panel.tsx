import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { Tone } from "@/constants/theme";
import { CHART_RANGES, useWeightPoints, type ChartRange } from "@/hooks/records/use-weight-points";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatWeight } from "@/utils/format-number";
import { selectRecords } from "@/utils/records";
import { formatWeightChange } from "@/utils/weights";

import { WeightChart } from "./weight-chart";

function getTrendStyle(changeGrams: number): { tone: Tone; icon: IconName } {
  if (changeGrams > 0) return { tone: "success", icon: "trending-up" };
  if (changeGrams < 0) return { tone: "accent", icon: "trending-down" };
  return { tone: "neutral", icon: "trending-neutral" };
}

export function WeightPanel({ animal }: { animal: ScheduledAnimal }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>("year");
  const weights = selectRecords(animal.recentRecords, "weight");
  const points = useWeightPoints(animal.id, weights, range);
  const [latest, previous] = weights;
  if (!latest) return null;

  return (
    <Panel>
      <View accessible style={styles.summary}>
        <View>
          <AppText variant="caption">{t("records.weight.current")}</AppText>
          <AppText variant="figureLarge">{formatWeight(latest.grams)}</AppText>
        </View>
        {previous && (
          <Pill
            {...getTrendStyle(latest.grams - previous.grams)}
            label={formatWeightChange(latest.grams - previous.grams)}
          />
        )}
      </View>
      <WeightChart points={points} />
      {previous && (
        <SegmentedControl
          label={t("records.weight.range")}
          options={CHART_RANGES.map((value) => ({
            value,
            label: t(`records.weight.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
