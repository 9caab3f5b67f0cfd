import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";

import type { MapCluster } from "@/api/generated";
import { listMapClustersOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Size } from "@/utils/crop-geometry";
import { getBoundsCenter, getViewport, type MapCamera } from "@/utils/map-geometry";

import { useVisibleLayers } from "./use-visible-layers";

/** Panning creates many queries, which would otherwise displace others from the offline cache. */
export const MAP_CACHE_OPTIONS = { staleTime: 0, gcTime: 30_000 };

type MapClustersResult = {
  query: UseQueryResult<MapCluster[]>;
  hasLayers: boolean;
  clusters: MapCluster[];
  openCluster: (cluster: MapCluster) => void;
};

export function useMapClusters(
  camera: MapCamera,
  size: Size,
  moveCamera: (camera: MapCamera) => void,
): MapClustersResult {
  const layers = useVisibleLayers();
  const hasLayers = layers.length > 0;
  const isFocused = useIsFocused();
  const query = useQuery({
    ...listMapClustersOptions({ query: { ...getViewport(camera, size), layer: layers } }),
    ...MAP_CACHE_OPTIONS,
    // Returning to the tab refetches, which applies new blocks and listings.
    enabled: hasLayers && isFocused,
    placeholderData: keepPreviousData,
  });

  const openCluster = ({ bounds, splitZoom }: MapCluster) => {
    if (splitZoom === null) router.navigate({ pathname: "/half-sheets/map-pins", params: bounds });
    else moveCamera({ ...getBoundsCenter(bounds), zoom: splitZoom });
  };

  return { query, hasLayers, clusters: hasLayers ? (query.data ?? []) : [], openCluster };
}
