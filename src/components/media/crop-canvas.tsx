import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue } from "react-native-reanimated";

import { useZoomGestures } from "@/hooks/media/use-zoom-gestures";
import {
  panTransform,
  rotateSize,
  type PhotoTransform,
  type Size,
  type ZoomBounds,
} from "@/utils/crop-geometry";

import { CropOverlay } from "./crop-overlay";

// expo-image decodes at the view's size. A larger view, scaled down, stays sharp when zoomed.
const OVERSAMPLING_FACTOR = 2;

const PAN_ACTIONS = [
  { name: "moveLeft", distance: { x: -32, y: 0 } },
  { name: "moveRight", distance: { x: 32, y: 0 } },
  { name: "moveUp", distance: { x: 0, y: -32 } },
  { name: "moveDown", distance: { x: 0, y: 32 } },
] as const;

type CropCanvasProps = {
  uri: string;
  rotationDegrees: number;
  size: Size;
  bounds: ZoomBounds;
  transform: SharedValue<PhotoTransform>;
};

export function CropCanvas({
  uri,
  rotationDegrees,
  size,
  bounds,
  transform,
}: CropCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { zoomGesture, photoStyle } = useZoomGestures({ transform, bounds, viewSize: size });
  const unrotatedSize = rotateSize(bounds.baseSize, rotationDegrees);

  const runPanAction = (event: AccessibilityActionEvent) => {
    const action = PAN_ACTIONS.find(({ name }) => name === event.nativeEvent.actionName);
    if (action) transform.set(panTransform(transform.get(), action.distance, bounds));
  };

  return (
    <GestureDetector gesture={zoomGesture}>
      <View
        accessible
        role="img"
        aria-label={t("media.crop.canvas")}
        accessibilityActions={PAN_ACTIONS.map(({ name }) => ({
          name,
          label: t(`media.crop.${name}`),
        }))}
        onAccessibilityAction={runPanAction}
        style={[StyleSheet.absoluteFill, styles.canvas]}
      >
        <Animated.View style={photoStyle}>
          <Image
            source={uri}
            cachePolicy="none"
            style={{
              width: unrotatedSize.width * OVERSAMPLING_FACTOR,
              height: unrotatedSize.height * OVERSAMPLING_FACTOR,
              transform: [{ scale: 1 / OVERSAMPLING_FACTOR }, { rotate: `${rotationDegrees}deg` }],
            }}
          />
        </Animated.View>
        <CropOverlay canvasSize={size} frameSize={bounds.frameSize} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
