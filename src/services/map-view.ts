import type { ReactElement } from "react";

import type { Size } from "@/utils/crop-geometry";
import type { Coordinates, MapCamera } from "@/utils/map-geometry";

export interface MapMarker extends Coordinates {
  /** Must change with `content`, because Android draws a marker into a bitmap once. */
  id: string;
  label: string;
  /** Centered on the coordinates. */
  content: ReactElement;
  onPress(): void;
}

export interface MapViewProps {
  size: Size;
  /** The map moves to each new object. Between those moves, the user controls the camera. */
  targetCamera: MapCamera;
  /** The heights that overlays cover. The map keeps its center and attribution between them. */
  insets: { top: number; bottom: number };
  markers: MapMarker[];
  /** Called when a movement has ended. */
  onCameraChange(camera: MapCamera): void;
}
