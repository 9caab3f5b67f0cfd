import { useState } from "react";

import type { Size } from "@/utils/crop-geometry";
import { createCountryCamera, type Coordinates, type MapCamera } from "@/utils/map-geometry";

/** Shows about 200 km from west to east on a phone. */
const ORIGIN_ZOOM = 7.5;

type MapCameraResult = {
  camera: MapCamera;
  targetCamera: MapCamera;
  onCameraChange: (value: MapCamera) => void;
  moveCamera: (newCamera: MapCamera) => void;
  stopFollowing: () => void;
  showOrigin: () => void;
  showCountry: () => void;
};

/** Follows `origin` until the user moves the map. Shows all of Germany while it is unknown. */
export function useMapCamera(origin: Coordinates | undefined, visibleSize: Size): MapCameraResult {
  const createOriginCamera = (): MapCamera =>
    origin
      ? { lat: origin.lat, lng: origin.lng, zoom: ORIGIN_ZOOM }
      : createCountryCamera(visibleSize);

  const [targetCamera, setTargetCamera] = useState(createOriginCamera);
  const [camera, setCamera] = useState(targetCamera);
  const [previousOrigin, setPreviousOrigin] = useState(origin);
  const [isFollowing, setIsFollowing] = useState(true);

  const moveCamera = (newCamera: MapCamera, shouldFollow = false) => {
    setIsFollowing(shouldFollow);
    setTargetCamera(newCamera);
    // The markers load during the animation.
    setCamera(newCamera);
  };

  const showOrigin = () => moveCamera(createOriginCamera(), true);

  if (origin !== previousOrigin) {
    setPreviousOrigin(origin);
    if (isFollowing) showOrigin();
  }

  return {
    camera,
    targetCamera,
    onCameraChange: setCamera,
    moveCamera,
    stopFollowing: () => setIsFollowing(false),
    showOrigin,
    showCountry: () => moveCamera(createCountryCamera(visibleSize)),
  };
}
