import type { ExpoDetail } from "@/api/generated";
import { useUpcomingExpos } from "@/hooks/expos/use-upcoming-expos";
import { useVisibleLayers } from "@/hooks/map/use-visible-layers";

/** Returns the next expo, unless the map's expo layer is off. */
export function useNextExpo(): ExpoDetail | undefined {
  const expo = useUpcomingExpos().data?.pages[0]?.items[0];
  return useVisibleLayers().includes("expos") ? expo : undefined;
}
