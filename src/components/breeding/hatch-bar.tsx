import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { HATCH_WINDOW_COLOR, type HatchProgress } from "@/utils/hatch-progress";

/** The linear form of `HatchRing`. The text beside it says the same to screen readers. */
export function HatchBar({ elapsed, windowStart }: HatchProgress): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { left: `${windowStart * 100}%`, backgroundColor: HATCH_WINDOW_COLOR },
        ]}
      />
      <View
        style={[styles.track, { width: `${elapsed * 100}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: "hidden" },
});
