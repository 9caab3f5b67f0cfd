import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { MapBounds, PageMapPin } from "@/api/generated";
import { listMapPinsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

import { MAP_CACHE_OPTIONS } from "./use-map-clusters";
import { useVisibleLayers } from "./use-visible-layers";

/** Pages through the pins of the visible layers inside `bounds`. */
export function useMapPins(bounds: MapBounds): PagedQuery<PageMapPin> {
  const layers = useVisibleLayers();
  const isFocused = useIsFocused();

  return useInfiniteQuery({
    ...listMapPinsInfiniteOptions({ query: { ...bounds, layer: layers } }),
    ...cursorPagination,
    ...MAP_CACHE_OPTIONS,
    enabled: isFocused,
  });
}
