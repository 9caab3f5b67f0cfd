import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import {
  panTransform,
  zoomTransform,
  type PhotoTransform,
  type Size,
  type ZoomBounds,
} from "@/utils/crop-geometry";

type ZoomOptions = {
  transform: SharedValue<PhotoTransform>;
  bounds: ZoomBounds;
  viewSize: Size;
  isPanEnabled?: boolean;
};

/**
 * Drives `transform` by pinch and drag. Attach `zoomGesture` to an untransformed view of `viewSize`,
 * and `photoStyle` to the photo that is centred inside it.
 */
export function useZoomGestures({ transform, bounds, viewSize, isPanEnabled = true }: ZoomOptions) {
  const pinchGesture = Gesture.Pinch().onChange((event) => {
    "worklet";
    // The focal point jumps to the remaining finger when the other one lifts.
    if (event.numberOfPointers < 2) return;
    const focalPoint = {
      x: event.focalX - viewSize.width / 2,
      y: event.focalY - viewSize.height / 2,
    };
    transform.set(zoomTransform(transform.get(), event.scaleChange, focalPoint, bounds));
  });

  const panGesture = Gesture.Pan()
    .enabled(isPanEnabled)
    .averageTouches(true)
    .onChange((event) => {
      "worklet";
      transform.set(panTransform(transform.get(), { x: event.changeX, y: event.changeY }, bounds));
    });

  const photoStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return { zoomGesture: Gesture.Simultaneous(pinchGesture, panGesture), photoStyle };
}
