import { AppPressable } from "@/components/ui/app-pressable";
import type { MapViewProps } from "@/services/map-view";
import {
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
  type MapCamera,
} from "@/utils/map-geometry";
import {
  useEffect,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from "react";

import { PreviewBaseMap } from "./preview-base-map";

const MIN_ZOOM = 4.5;
const MAX_ZOOM = 17;
const IDLE_DELAY_MS = 150;
const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

function panCamera(camera: MapCamera, deltaX: number, deltaY: number): MapCamera {
  const { x, y } = projectCoordinates(camera, camera.zoom);
  return { ...unprojectPoint({ x: x + deltaX, y: y + deltaY }, camera.zoom), zoom: camera.zoom };
}

/** Drag to pan; scroll, pinch or double-click to zoom. */
export function PreviewMapView({
  size,
  targetCamera,
  insets,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(targetCamera);
  const [previousTarget, setPreviousTarget] = useState(targetCamera);
  const pointersRef = useRef(new Map<number, PointerEvent>());
  const center = { x: size.width / 2, y: (size.height + insets.top - insets.bottom) / 2 };

  if (targetCamera !== previousTarget) {
    setPreviousTarget(targetCamera);
    setCamera(targetCamera);
  }

  useEffect(() => {
    const timeout = setTimeout(() => onCameraChange(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera, onCameraChange]);

  const getScreenPosition = (coordinates: Coordinates) => {
    const point = projectCoordinates(coordinates, camera.zoom);
    const cameraPoint = projectCoordinates(camera, camera.zoom);
    return { x: center.x + point.x - cameraPoint.x, y: center.y + point.y - cameraPoint.y };
  };

  const zoomAtPointer = (event: MouseEvent, zoomDelta: number) => {
    const frame = event.currentTarget.getBoundingClientRect();
    const offsetX = event.clientX - frame.left - center.x;
    const offsetY = event.clientY - frame.top - center.y;
    setCamera((current) => {
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current.zoom + zoomDelta));
      return panCamera({ ...panCamera(current, offsetX, offsetY), zoom }, -offsetX, -offsetY);
    });
  };

  const handlePointerMove = (event: PointerEvent) => {
    const pointers = pointersRef.current;
    const previous = pointers.get(event.pointerId);
    if (!previous) return;
    const isDragging = event.currentTarget.hasPointerCapture(event.pointerId);
    if (!isDragging && getDistance(previous, event) < DRAG_THRESHOLD) return;

    // Capturing the pointer keeps a drag that starts on a marker from pressing it.
    event.currentTarget.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, event);
    const other = [...pointers.values()].find((pointer) => pointer !== event);
    if (other) {
      zoomAtPointer(event, Math.log2(getDistance(event, other) / getDistance(previous, other)));
    } else {
      setCamera((current) =>
        panCamera(current, previous.clientX - event.clientX, previous.clientY - event.clientY),
      );
    }
  };

  return (
    <div
      style={{
        ...size,
        position: "relative",
        overflow: "clip",
        touchAction: "none",
        userSelect: "none",
      }}
      onPointerDown={(event) => pointersRef.current.set(event.pointerId, event)}
      onPointerMove={handlePointerMove}
      onPointerUp={(event) => pointersRef.current.delete(event.pointerId)}
      onPointerLeave={(event) => pointersRef.current.delete(event.pointerId)}
      onWheel={(event) => zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
      onDoubleClick={(event) => zoomAtPointer(event, 1)}
    >
      <PreviewBaseMap
        size={size}
        zoom={camera.zoom}
        markers={markers}
        getScreenPosition={getScreenPosition}
      />
      {markers.map((marker) => {
        const { x, y } = getScreenPosition(marker);
        return (
          <div
            key={marker.id}
            style={{ position: "absolute", left: x, top: y, translate: "-50% -50%" }}
          >
            <AppPressable aria-label={marker.label} onPress={() => marker.onPress()}>
              {marker.content}
            </AppPressable>
          </div>
        );
      })}
    </div>
  );
}

function getDistance(first: PointerEvent, second: PointerEvent): number {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}
