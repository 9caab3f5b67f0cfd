import type { WeightPoint } from "@/api/generated";

import { convertToEpochDay } from "./epoch-day";
import { formatWeight } from "./format-number";

const MAX_UNCONFIRMED_CHANGE_RATIO = 0.5;
const MIN_AXIS_PADDING_RATIO = 0.02;
const MIN_AXIS_UNIT_GRAMS = 0.01;

type ChartScale = {
  minGrams: number;
  maxGrams: number;
  /** Each point's position from 0 to 1: `x` by its date, `y` between the two bounds. */
  positions: { x: number; y: number }[];
};

export function isWeightJump(previousGrams: number, grams: number): boolean {
  return Math.abs(grams - previousGrams) > previousGrams * MAX_UNCONFIRMED_CHANGE_RATIO;
}

/** "+85 g", "−10 g" or "±0 g" */
export function formatWeightChange(changeGrams: number): string {
  if (changeGrams === 0) return `±${formatWeight(0)}`;
  return `${changeGrams > 0 ? "+" : "−"}${formatWeight(Math.abs(changeGrams))}`;
}

/** Scales `points`, which hold at least one weight and are sorted oldest first. */
export function scaleChart(points: WeightPoint[]): ChartScale {
  const weights = points.map((point) => point.grams);
  const lowest = Math.min(...weights);
  const highest = Math.max(...weights);
  const padding = Math.max((highest - lowest) / 10, highest * MIN_AXIS_PADDING_RATIO);
  // Bounds on even multiples of a power of ten also make the middle label a round number.
  const step = 2 * Math.max(10 ** Math.floor(Math.log10(padding)), MIN_AXIS_UNIT_GRAMS);
  const minGrams = Math.max(0, Math.floor((lowest - padding) / step) * step);
  const maxGrams = Math.ceil((highest + padding) / step) * step;

  const days = points.map((point) => convertToEpochDay(point.date));
  const firstDay = Math.min(...days);
  const dayCount = Math.max(...days) - firstDay;
  const positions = points.map((point) => ({
    x: dayCount === 0 ? 0.5 : (convertToEpochDay(point.date) - firstDay) / dayCount,
    y: (point.grams - minGrams) / (maxGrams - minGrams),
  }));
  return { minGrams, maxGrams, positions };
}
