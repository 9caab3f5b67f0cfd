import type { ImageProps } from "expo-image";

import { createRouteRequest } from "@/state/route-request";

import type { CroppedPhoto } from "./crop-photo";

export type SourcePhoto = { uri: string; width: number; height: number };

/** "fixed" is 4:3. "optional" lets the user choose between 4:3 and the photo's own ratio. */
export type CropAspect = "fixed" | "optional" | "square";

type CropInput = {
  photos: SourcePhoto[];
  aspect: CropAspect;
  /** Called for each photo, so that closing the screen early keeps the finished ones. */
  onPhotoCropped: (photo: CroppedPhoto) => void;
};

type PhotoViewerInput = {
  mediaIds: string[];
  initialIndex?: number;
  isPrivate?: boolean;
  cachePolicy?: ImageProps["cachePolicy"];
};

export const cropRequest = createRouteRequest<CropInput, void>("/crop-photo");
export const photoViewerRequest = createRouteRequest<PhotoViewerInput, void>("/photo-viewer");

export function openPhotoViewer(input: PhotoViewerInput): void {
  void photoViewerRequest.open(input);
}
