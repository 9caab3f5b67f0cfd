import type { ImageProps } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useZoomGestures } from "@/hooks/media/use-zoom-gestures";
import {
  getAspectRatio,
  getContainedSize,
  IDENTITY_TRANSFORM,
  PHOTO_ASPECT_RATIO,
  zoomTransform,
} from "@/utils/crop-geometry";

import { Photo } from "./photo";
import type { PhotoPage } from "./photo-pager";

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const DISMISS_DISTANCE = 110;

type ZoomablePhotoProps = {
  page: PhotoPage;
  isPrivate?: boolean;
  cachePolicy?: ImageProps["cachePolicy"];
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called after a vertical swipe on the unzoomed photo. */
  onDismiss: () => void;
};

export function ZoomablePhoto({
  page,
  isPrivate,
  cachePolicy,
  isZoomed,
  onZoomChange,
  onDismiss,
}: ZoomablePhotoProps): ReactElement {
  const { mediaId, size, label } = page;
  const [aspectRatio, setAspectRatio] = useState(PHOTO_ASPECT_RATIO);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const bounds = {
    baseSize: getContainedSize(aspectRatio, size),
    frameSize: size,
    maxZoom: MAX_ZOOM,
  };
  const { zoomGesture, photoStyle } = useZoomGestures({
    transform,
    bounds,
    viewSize: size,
    isPanEnabled: isZoomed,
  });

  useAnimatedReaction(
    () => transform.get().zoom > 1,
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(onZoomChange, current);
    },
  );

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event) => {
      "worklet";
      const focalPoint = { x: event.x - size.width / 2, y: event.y - size.height / 2 };
      const zoomedTransform = zoomTransform(
        IDENTITY_TRANSFORM,
        DOUBLE_TAP_ZOOM,
        focalPoint,
        bounds,
      );
      transform.set(withTiming(isZoomed ? IDENTITY_TRANSFORM : zoomedTransform));
    });

  const dismissGesture = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-16, 16])
    .failOffsetX([-12, 12])
    .onChange((event) => {
      "worklet";
      transform.set({ zoom: 1, x: 0, y: event.translationY });
    })
    .onEnd((event, isCompleted) => {
      "worklet";
      if (isCompleted && Math.abs(event.translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else transform.set(withTiming(IDENTITY_TRANSFORM));
    });

  return (
    <GestureDetector gesture={Gesture.Race(zoomGesture, dismissGesture, doubleTapGesture)}>
      <View collapsable={false} style={size}>
        <Animated.View style={photoStyle}>
          <Photo
            mediaId={mediaId}
            size="large"
            isPrivate={isPrivate}
            cachePolicy={cachePolicy}
            label={label}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={(event) => setAspectRatio(getAspectRatio(event.source))}
            style={[size, { backgroundColor: "transparent" }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
