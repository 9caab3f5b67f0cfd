import type { MapCluster, MapLayer } from "@/api/generated";
import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";
import { i18n } from "@/i18n";
import { formatDecimal } from "@/utils/format-number";

type LayerStyle = { icon: IconName; background: ColorName; foreground: ColorName };
export type LayerCount = { layer: MapLayer; count: number };

export const MAP_LAYERS: MapLayer[] = ["listings", "expos", "breeders"];

export const STYLES_BY_LAYER: Record<MapLayer, LayerStyle> = {
  listings: { icon: "tag", background: "accent", foreground: "onAccent" },
  expos: { icon: "calendar-star", background: "info", foreground: "surface" },
  breeders: { icon: "check-decagram", background: "success", foreground: "surface" },
};

/** Returns the layers in which `cluster` has pins. */
export function getLayerCounts(cluster: MapCluster): LayerCount[] {
  const countsByLayer = {
    listings: cluster.listingCount,
    expos: cluster.expoCount,
    breeders: cluster.breederCount,
  };
  return MAP_LAYERS.map((layer) => ({ layer, count: countsByLayer[layer] })).filter(
    ({ count }) => count > 0,
  );
}

/** "12 Anzeigen, 1 Börse" */
export function describeCluster(cluster: MapCluster): string {
  return getLayerCounts(cluster)
    .map(({ layer, count }) =>
      i18n.t(`map.counts.${layer}`, { count, value: formatDecimal(count) }),
    )
    .join(", ");
}

/** Rounds down to fit a marker: 999 → "999", 1290 → "1,2k", 45900 → "45k". */
export function formatMarkerCount(count: number): string {
  if (count < 1000) return String(count);
  const step = count < 10_000 ? 100 : 1000;
  return `${formatDecimal((count - (count % step)) / 1000)}k`;
}
