import { selectionAsync } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLayoutSize } from "@/hooks/media/use-layout-size";
import type { Point } from "@/utils/crop-geometry";

const LONG_PRESS_DURATION_MS = 300;
const DRAGGED_SCALE = 1.08;

type DraggableCellProps = {
  index: number;
  cellCount: number;
  columnCount: number;
  onDrop: (targetIndex: number) => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** One of a grid's equally sized cells. After a long press it can be dragged to another index. */
export function DraggableCell({
  index,
  cellCount,
  columnCount,
  onDrop,
  children,
  style,
}: DraggableCellProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const dragOffset = useSharedValue<Point | null>(null);

  const dropCell = (offset: Point) => {
    if (!size) return;
    const column = (index % columnCount) + Math.round(offset.x / size.width);
    const row = Math.floor(index / columnCount) + Math.round(offset.y / size.height);
    const lastRow = Math.floor((cellCount - 1) / columnCount);
    const targetIndex = clamp(row, 0, lastRow) * columnCount + clamp(column, 0, columnCount - 1);
    onDrop(Math.min(targetIndex, cellCount - 1));
  };

  const playHapticFeedback = () => void selectionAsync();

  const dragGesture = Gesture.Pan()
    .enabled(cellCount > 1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      "worklet";
      dragOffset.set({ x: 0, y: 0 });
      scheduleOnRN(playHapticFeedback);
    })
    .onUpdate((event) => {
      "worklet";
      dragOffset.set({ x: event.translationX, y: event.translationY });
    })
    .onEnd((event, isCompleted) => {
      "worklet";
      dragOffset.set(null);
      if (isCompleted) scheduleOnRN(dropCell, { x: event.translationX, y: event.translationY });
    });

  const dragStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: offset ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View onLayout={onLayout} style={[style, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
