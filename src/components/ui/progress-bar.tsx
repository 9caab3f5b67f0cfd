import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type ProgressBarProps = {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  label,
  color = "accent",
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill },
});
