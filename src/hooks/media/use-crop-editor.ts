import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import { showToast } from "@/state/toast";
import {
  getAspectRatio,
  getContainedSize,
  getCoveringSize,
  getCropRectangle,
  IDENTITY_TRANSFORM,
  PHOTO_ASPECT_RATIO,
  rotateSize,
  unrotateRectangle,
  zoomTransform,
  type CropRectangle,
  type PhotoTransform,
  type Size,
  type ZoomBounds,
} from "@/utils/crop-geometry";

import { cropPhoto } from "./crop-photo";
import type { CropStep } from "./use-crop-queue";
import { useLayoutSize } from "./use-layout-size";

const MAX_ZOOM = 5;
const ZOOM_STEP_FACTOR = 1.25;
const FRAME_MARGIN = 16;

function getCropBounds(imageSize: Size, frameAspectRatio: number, canvasSize: Size): ZoomBounds {
  const frameSize = getContainedSize(frameAspectRatio, {
    width: canvasSize.width - 2 * FRAME_MARGIN,
    height: canvasSize.height - 2 * FRAME_MARGIN,
  });
  return {
    frameSize,
    baseSize: getCoveringSize(getAspectRatio(imageSize), frameSize),
    maxZoom: MAX_ZOOM,
  };
}

type CropEditorResult = {
  canvasSize: Size | null;
  onCanvasLayout: (event: LayoutChangeEvent) => void;
  bounds: ZoomBounds | null;
  transform: SharedValue<PhotoTransform>;
  rotationDegrees: number;
  isOriginalRatio: boolean;
  isSaving: boolean;
  confirmCrop: () => void;
  zoomIn: () => void;
  zoomOut: () => void;
  rotatePhoto: () => void;
  selectRatio: (isOriginal: boolean) => void;
};

export function useCropEditor({ photo, aspect, onCropped }: CropStep): CropEditorResult {
  const { t } = useTranslation();
  const { size: canvasSize, onLayout: onCanvasLayout } = useLayoutSize();
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [isOriginalRatio, setIsOriginalRatio] = useState(aspect === "optional");
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const cropMutation = useMutation({
    mutationFn: (rectangle: CropRectangle) => cropPhoto(photo.uri, rectangle, rotationDegrees),
    onError: () => showToast(t("media.crop.failed"), "danger"),
  });

  const rotatedSize = rotateSize(photo, rotationDegrees);
  const presetRatio = aspect === "square" ? 1 : PHOTO_ASPECT_RATIO;
  const frameAspectRatio = isOriginalRatio ? getAspectRatio(rotatedSize) : presetRatio;
  const bounds = canvasSize && getCropBounds(rotatedSize, frameAspectRatio, canvasSize);

  const changeZoom = (factor: number) => {
    if (bounds) transform.set(zoomTransform(transform.get(), factor, { x: 0, y: 0 }, bounds));
  };

  const confirmCrop = () => {
    if (!bounds) return;
    const rectangle = getCropRectangle(rotatedSize, transform.get(), bounds);
    // This callback runs only for the last of two quick taps, and not after the screen has closed.
    cropMutation.mutate(unrotateRectangle(rectangle, rotatedSize, rotationDegrees), {
      onSuccess: (croppedPhoto) => onCropped(croppedPhoto),
    });
  };

  return {
    canvasSize,
    onCanvasLayout,
    bounds,
    transform,
    rotationDegrees,
    isOriginalRatio,
    isSaving: cropMutation.isPending || cropMutation.isSuccess,
    confirmCrop,
    zoomIn: () => changeZoom(ZOOM_STEP_FACTOR),
    zoomOut: () => changeZoom(1 / ZOOM_STEP_FACTOR),
    rotatePhoto: () => {
      setRotationDegrees((rotationDegrees + 90) % 360);
      transform.set(IDENTITY_TRANSFORM);
    },
    selectRatio: (isOriginal: boolean) => {
      setIsOriginalRatio(isOriginal);
      transform.set(IDENTITY_TRANSFORM);
    },
  };
}
