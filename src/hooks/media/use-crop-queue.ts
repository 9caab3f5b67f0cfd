import { useState } from "react";

import type { CroppedPhoto } from "./crop-photo";
import { cropRequest, type CropAspect, type SourcePhoto } from "./photo-requests";

export type CropStep = {
  photo: SourcePhoto;
  aspect: CropAspect;
  index: number;
  photoCount: number;
  onCropped: (photo: CroppedPhoto) => void;
  onSkip: () => void;
};

/** Steps through the requested photos. Returns null when the route was opened by a link. */
export function useCropQueue(): CropStep | null {
  const request = cropRequest.useRequest();
  const [index, setIndex] = useState(0);
  const photo = request?.input.photos[index];
  if (!request || !photo) return null;

  const { photos, aspect, onPhotoCropped } = request.input;
  const advanceQueue = () => (index + 1 < photos.length ? setIndex(index + 1) : request.complete());

  return {
    photo,
    aspect,
    index,
    photoCount: photos.length,
    onCropped: (croppedPhoto) => {
      onPhotoCropped(croppedPhoto);
      advanceQueue();
    },
    onSkip: advanceQueue,
  };
}
