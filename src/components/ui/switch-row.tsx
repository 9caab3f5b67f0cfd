import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control. The track and thumb only show its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: value ? colors.accent : colors.borderStrong }]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.onPhoto }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
