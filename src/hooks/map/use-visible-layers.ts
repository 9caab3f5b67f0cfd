import { useValue } from "@legendapp/state/react";

import type { MapLayer } from "@/api/generated";
import { mapLayers$ } from "@/state/map-layers";
import { MAP_LAYERS } from "@/utils/map-layers";

export function useVisibleLayers(): MapLayer[] {
  return useValue(() => MAP_LAYERS.filter((layer) => mapLayers$[layer].get()));
}
