import { useEffect, type ReactElement } from "react";
import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const PULSE_DURATION_MS = 800;

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  /** Derives the height from the width. Overrides `height`. */
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One pulsing placeholder block. Reanimated skips the pulse under reduced motion. */
export function Skeleton({
  width = "100%",
  height = 14,
  aspectRatio,
  radius = radii.thumbnail,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        aspectRatio ? { aspectRatio } : { height },
        style,
        pulseStyle,
      ]}
    />
  );
}
