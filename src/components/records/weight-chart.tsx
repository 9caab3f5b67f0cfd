import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import type { WeightPoint } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { spacing, typography } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/media/use-layout-size";
import { useTheme } from "@/hooks/use-theme";
import { parseCalendarDate } from "@/utils/calendar-date";
import { addCalendarDays, countDays } from "@/utils/epoch-day";
import { formatCalendarDate, formatDayAndMonth, formatShortMonth } from "@/utils/format-date";
import { formatDecimal, formatWeight } from "@/utils/format-number";
import { scaleChart } from "@/utils/weights";

const PLOT_HEIGHT = 100;
/** `LineChart` draws this much space above its highest rule. */
const PLOT_TOP_PADDING = 7;
const POINT_RADIUS = 5;
const AREA_OPACITY = 0.16;
const MIN_DAYS_FOR_MONTH_LABELS = 90;

function listDateLabels(firstDate: string, lastDate: string): string[] {
  const dayCount = countDays(firstDate, lastDate);
  if (dayCount === 0) return [formatCalendarDate(firstDate)];
  if (dayCount < MIN_DAYS_FOR_MONTH_LABELS) return [firstDate, lastDate].map(formatDayAndMonth);
  const middleDate = addCalendarDays(firstDate, Math.floor(dayCount / 2));
  return [firstDate, middleDate, lastDate].map(
    (date) => `${formatShortMonth(date)} ${parseCalendarDate(date).getFullYear()}`,
  );
}

/** Draws `points`, oldest first, at distances proportional to the time between them. */
export function WeightChart({ points }: { points: WeightPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const { minGrams, maxGrams, positions } = scaleChart(points);
  const lineWidth = (size?.width ?? 0) - 2 * POINT_RADIUS;
  const data = positions.map(({ x, y }, index) => ({
    value: y * PLOT_HEIGHT,
    // The distance to the next point.
    spacing: ((positions[index + 1]?.x ?? x) - x) * lineWidth,
    hideDataPoint: index < positions.length - 1,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t("records.weight.chart", {
        firstWeight: formatWeight(first.grams),
        firstDate: formatCalendarDate(first.date),
        lastWeight: formatWeight(last.grams),
        lastDate: formatCalendarDate(last.date),
      })}
      style={styles.chart}
    >
      <View style={styles.plotColumn}>
        <View onLayout={onLayout} style={styles.plot}>
          {size && (
            <LineChart
              data={data}
              width={size.width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              noOfSections={2}
              initialSpacing={POINT_RADIUS + (positions[0]?.x ?? 0) * lineWidth}
              // The area ends at the sum of this spacing, whatever the spacing of each point.
              spacing={lineWidth / Math.max(1, points.length - 1)}
              endSpacing={POINT_RADIUS}
              disableScroll
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisColor={colors.border}
              rulesType="solid"
              rulesColor={colors.border}
              color={colors.info}
              thickness={2.5}
              dataPointsColor={colors.info}
              dataPointsRadius={POINT_RADIUS}
              areaChart
              startFillColor={colors.info}
              endFillColor={colors.info}
              startOpacity={AREA_OPACITY}
              endOpacity={AREA_OPACITY}
            />
          )}
        </View>
        <View style={[styles.dateAxis, points.length === 1 && styles.singleDateAxis]}>
          {listDateLabels(first.date, last.date).map((label) => (
            <AppText key={label} variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.weightAxis}>
        {[maxGrams, (minGrams + maxGrams) / 2, minGrams].map((grams) => (
          <AppText key={grams} variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDecimal(grams)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.xs, pointerEvents: "none" },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_TOP_PADDING + PLOT_HEIGHT + spacing.sm, overflow: "hidden" },
  dateAxis: { flexDirection: "row", justifyContent: "space-between" },
  singleDateAxis: { justifyContent: "center" },
  weightAxis: {
    height: PLOT_HEIGHT + typography.small.lineHeight,
    marginTop: PLOT_TOP_PADDING - typography.small.lineHeight / 2,
    justifyContent: "space-between",
  },
});
