import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { HATCH_WINDOW_COLOR, type HatchProgress } from "@/utils/hatch-progress";

const SIZE = 184;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_FONT_SCALE = 1.2;

type ArcProps = { start: number; end: number; color: string; isRounded?: boolean };

/** `start` and `end` are fractions of a turn, clockwise from the top. */
function Arc({ start, end, color, isRounded = false }: ArcProps): ReactElement {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap={isRounded ? "round" : "butt"}
      strokeDasharray={[(end - start) * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
    />
  );
}

type HatchRingProps = { progress: HatchProgress | null; title: string; subtitle: string };

export function HatchRing({ progress, title, subtitle }: HatchRingProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Arc start={0} end={1} color={colors.border} />
        {progress && <Arc start={progress.windowStart} end={1} color={HATCH_WINDOW_COLOR} />}
        {progress && <Arc start={0} end={progress.elapsed} color={colors.accent} isRounded />}
      </Svg>
      <AppText
        variant="pageTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText variant="secondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    padding: STROKE_WIDTH + spacing.sm,
    marginVertical: spacing.xs,
  },
});
