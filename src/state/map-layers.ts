import type { MapLayer } from "@/api/generated";

import { createPersistedObservable } from "./storage";

/** Whether each layer of the map is switched on. */
export const mapLayers$ = createPersistedObservable<Record<MapLayer, boolean>>("map-layers", {
  listings: true,
  expos: true,
  breeders: true,
});
