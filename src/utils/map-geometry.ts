import type { MapBounds } from "@/api/generated";
import type { Size } from "@/utils/crop-geometry";

export type Coordinates = { lat: number; lng: number };
/** At `zoom`, the world is 256 × 2^zoom points wide. */
export type MapCamera = Coordinates & { zoom: number };
/** Screen points east and south of latitude 0, longitude 0. */
export type WorldPoint = { x: number; y: number };

const WORLD_SIZE_AT_ZOOM_0 = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
const VIEWPORT_MARGIN = 96;
const VIEWPORT_GRID_SIZE = 128;
const ZOOM_STEP = 0.5;
// A native map reports a slightly different zoom than the one that it was moved to.
const ZOOM_TOLERANCE = 0.05;

const GERMANY_CENTER = { lat: 51.3, lng: 10.45 };
/** The projected size of Germany with a margin, in degrees of longitude. */
const GERMANY_SPAN = { width: 10.6, height: 13.2 };

function getWorldRadius(zoom: number): number {
  return (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / (2 * Math.PI);
}

/** Applies the Web Mercator projection. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): WorldPoint {
  const radius = getWorldRadius(zoom);
  return {
    x: radius * lng * RADIANS_PER_DEGREE,
    y: -radius * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: WorldPoint, zoom: number): Coordinates {
  const radius = getWorldRadius(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / radius)) / RADIANS_PER_DEGREE,
    lng: Math.min(180, Math.max(-180, x / radius / RADIANS_PER_DEGREE)),
  };
}

export function convertZoomToLngSpan(zoom: number, width: number): number {
  return (360 * width) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

export function convertLngSpanToZoom(lngSpan: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_SIZE_AT_ZOOM_0 * lngSpan));
}

/** Returns the camera that fits all of Germany into `size`. */
export function createCountryCamera({ width, height }: Size): MapCamera {
  const lngSpan = Math.max(GERMANY_SPAN.width, (GERMANY_SPAN.height * width) / height);
  return { ...GERMANY_CENTER, zoom: convertLngSpanToZoom(lngSpan, width) };
}

export function getBoundsCenter({ minLat, maxLat, minLng, maxLng }: MapBounds): Coordinates {
  return { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
}

/** Returns the visible area plus a margin, snapped to a grid so that small moves share a request. */
export function getViewport(camera: MapCamera, size: Size): MapBounds & { zoom: number } {
  const zoom = Math.floor((camera.zoom + ZOOM_TOLERANCE) / ZOOM_STEP) * ZOOM_STEP;
  const scale = 2 ** (zoom - camera.zoom);
  const center = projectCoordinates(camera, zoom);
  const getRange = (middle: number, length: number) => {
    const halfLength = (length / 2 + VIEWPORT_MARGIN) * scale;
    return {
      start: Math.floor((middle - halfLength) / VIEWPORT_GRID_SIZE) * VIEWPORT_GRID_SIZE,
      end: Math.ceil((middle + halfLength) / VIEWPORT_GRID_SIZE) * VIEWPORT_GRID_SIZE,
    };
  };
  const xRange = getRange(center.x, size.width);
  const yRange = getRange(center.y, size.height);
  const southWest = unprojectPoint({ x: xRange.start, y: yRange.end }, zoom);
  const northEast = unprojectPoint({ x: xRange.end, y: yRange.start }, zoom);

  return {
    minLat: southWest.lat,
    maxLat: northEast.lat,
    minLng: southWest.lng,
    maxLng: northEast.lng,
    zoom,
  };
}
