import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { MapBounds } from "@/api/generated";
import { MapPinsSheet } from "@/components/map/map-pins-sheet";

export default function MapPinsRoute(): ReactElement {
  const params = useLocalSearchParams<Record<keyof MapBounds, string>>();
  const bounds = {
    minLat: Number(params.minLat),
    maxLat: Number(params.maxLat),
    minLng: Number(params.minLng),
    maxLng: Number(params.maxLng),
  };

  return <MapPinsSheet bounds={bounds} />;
}
