import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/ui/app-text";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const THUMB_SIZE = 26;

type SliderProps = {
  /** The accessible name. */
  label: string;
  /** Two or more selectable values in ascending order, spaced evenly along the track. */
  steps: readonly number[];
  value: number;
  onChange: (value: number) => void;
  /** Formats the value shown beside the track. */
  formatValue: (value: number) => string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Slider({
  label,
  steps,
  value,
  onChange,
  formatValue,
  disabled = false,
  style,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const lastIndex = steps.length - 1;
  const selectedIndex = Math.min(lastIndex, steps.filter((step) => step < value).length);
  const stepWidth = Math.max(1, trackWidth - THUMB_SIZE) / lastIndex;
  const thumbOffset = selectedIndex * stepWidth;

  const selectIndex = (index: number) => {
    const step = steps[Math.min(lastIndex, Math.max(0, index))];
    if (!disabled && step !== undefined && step !== value) onChange(step);
  };
  const selectPosition = ({ x }: { x: number }) =>
    selectIndex(Math.round((x - THUMB_SIZE / 2) / stepWidth));

  const gesture = Gesture.Race(
    // The offsets leave vertical drags to the surrounding scroll view or sheet.
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onStart(selectPosition),
  );

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables increment and decrement swipes.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuetext={formatValue(value)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      style={[styles.slider, disabled && styles.disabled, style]}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.touchTarget}
        >
          <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
            <View
              style={[
                styles.track,
                { width: thumbOffset + THUMB_SIZE / 2, backgroundColor: colors.accent },
              ]}
            />
          </View>
          <View
            style={[
              styles.thumb,
              { left: thumbOffset, backgroundColor: colors.surface, borderColor: colors.accent },
            ]}
          />
        </View>
      </GestureDetector>
      <AppText variant="figure" align="right" style={styles.value}>
        {formatValue(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  disabled: { opacity: 0.45 },
  touchTarget: { flex: 1, height: sizes.touchTarget, justifyContent: "center" },
  track: { height: 4, borderRadius: radii.pill },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
  },
  value: { minWidth: 58 },
});
