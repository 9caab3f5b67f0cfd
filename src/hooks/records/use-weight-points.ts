import { useQuery } from "@tanstack/react-query";

import type { WeightPoint } from "@/api/generated";
import { listWeightPointsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { addCalendarDays } from "@/utils/epoch-day";
import { compareStrings } from "@/utils/text-search";

export const CHART_RANGES = ["halfYear", "year", "all"] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

const DAY_COUNTS_BY_RANGE = { halfYear: 183, year: 366 };

/**
 * One weight a day, oldest first, within `range` before the latest weight. `recentWeights` are
 * newest first; they add unsent entries, and draw the chart offline.
 */
export function useWeightPoints(
  animalId: string,
  recentWeights: WeightPoint[],
  range: ChartRange,
): WeightPoint[] {
  const [latest] = recentWeights;
  const startDate =
    latest && range !== "all" ? addCalendarDays(latest.date, -DAY_COUNTS_BY_RANGE[range]) : null;
  const { data: serverPoints = [] } = useQuery({
    ...listWeightPointsOptions({ path: { animal_id: animalId }, query: { startDate } }),
    placeholderData: (previousPoints) => previousPoints,
  });

  const allPoints = [...serverPoints, ...[...recentWeights].reverse()];
  return [...new Map(allPoints.map((point) => [point.date, point])).values()]
    .filter((point) => !startDate || point.date >= startDate)
    .sort((first, second) => compareStrings(first.date, second.date));
}
