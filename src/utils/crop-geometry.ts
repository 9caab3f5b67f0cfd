// Geometry of a photo that is zoomed and dragged behind a centred frame, shared by the crop screen
// and the photo viewer. Gestures call the worklets on the UI thread; a worklet must be declared
// above the worklets that call it.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** `zoom` multiplies the photo's base size; `x` and `y` offset its centre from the frame's centre. */
export type PhotoTransform = Point & { zoom: number };

export type ZoomBounds = {
  /** The photo's size on screen at zoom 1. */
  baseSize: Size;
  frameSize: Size;
  maxZoom: number;
};

export type CropRectangle = Size & { originX: number; originY: number };

export const PHOTO_ASPECT_RATIO = 4 / 3;
export const IDENTITY_TRANSFORM: PhotoTransform = { zoom: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest size with `aspectRatio` that fits inside `container`. */
export function getContainedSize(aspectRatio: number, container: Size): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns the smallest size with `aspectRatio` that covers `container`. */
export function getCoveringSize(aspectRatio: number, container: Size): Size {
  const width = Math.max(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function getAspectRatio(size: Size): number {
  return size.width / size.height;
}

/** `rotationDegrees` is a multiple of 90. */
export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` down, never up, until its longer edge is at most `maxEdge` pixels. */
export function limitSize(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Moves the photo by `distance`, but never so far that its edge enters the frame. */
export function panTransform(
  transform: PhotoTransform,
  distance: Point,
  { baseSize, frameSize }: ZoomBounds,
): PhotoTransform {
  "worklet";
  const maxX = (baseSize.width * transform.zoom - frameSize.width) / 2;
  const maxY = (baseSize.height * transform.zoom - frameSize.height) / 2;
  return {
    zoom: transform.zoom,
    x: maxX > 0 ? clampValue(transform.x + distance.x, -maxX, maxX) : 0,
    y: maxY > 0 ? clampValue(transform.y + distance.y, -maxY, maxY) : 0,
  };
}

/** Multiplies the zoom by `factor` around `focalPoint`, which is relative to the frame's centre. */
export function zoomTransform(
  transform: PhotoTransform,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): PhotoTransform {
  "worklet";
  const zoom = clampValue(transform.zoom * factor, 1, bounds.maxZoom);
  const growth = zoom / transform.zoom - 1;
  const distance = {
    x: (transform.x - focalPoint.x) * growth,
    y: (transform.y - focalPoint.y) * growth,
  };
  return panTransform({ zoom, x: transform.x, y: transform.y }, distance, bounds);
}

/** Returns the whole pixels of `imageSize` that the frame shows. They never leave the image. */
export function getCropRectangle(
  imageSize: Size,
  transform: PhotoTransform,
  { baseSize, frameSize }: ZoomBounds,
): CropRectangle {
  const pixelsPerPoint = imageSize.width / (baseSize.width * transform.zoom);
  const width = clampValue(Math.round(frameSize.width * pixelsPerPoint), 1, imageSize.width);
  const height = clampValue(Math.round(frameSize.height * pixelsPerPoint), 1, imageSize.height);
  const maxOriginX = imageSize.width - width;
  const maxOriginY = imageSize.height - height;
  return {
    originX: clampValue(Math.round(maxOriginX / 2 - transform.x * pixelsPerPoint), 0, maxOriginX),
    originY: clampValue(Math.round(maxOriginY / 2 - transform.y * pixelsPerPoint), 0, maxOriginY),
    width,
    height,
  };
}

/** Maps a rectangle of an image that was rotated clockwise back onto the unrotated image. */
export function unrotateRectangle(
  rectangle: CropRectangle,
  rotatedImageSize: Size,
  rotationDegrees: number,
): CropRectangle {
  if (rotationDegrees === 0) return rectangle;
  const rotatedRectangle = {
    originX: rectangle.originY,
    originY: rotatedImageSize.width - rectangle.originX - rectangle.width,
    ...rotateSize(rectangle, 90),
  };
  return unrotateRectangle(
    rotatedRectangle,
    rotateSize(rotatedImageSize, 90),
    rotationDegrees - 90,
  );
}
