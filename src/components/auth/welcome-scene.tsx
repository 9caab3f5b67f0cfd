import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Ellipse, G, Path, Svg } from "react-native-svg";

import { Illustration } from "@/components/illustrations/illustration";
import { spacing } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/media/use-layout-size";
import { useTheme } from "@/hooks/use-theme";

const VIEW_BOX = { width: 390, height: 350 };

/** In view box units. `x` is the offset from the center. */
const FIGURES = [
  { name: "mark", size: 296, x: 0, bottom: 60, isMirrored: false },
  { name: "tortoise", size: 120, x: -113, bottom: 22, isMirrored: false },
  { name: "snake", size: 108, x: 113, bottom: 17, isMirrored: true },
] as const;

const GLOW_RADII = [128, 176, 232, 300];
const LEAF_COLORS = { back: "#5C8A4C", front: "#86A868" };

// The dunes reach far beyond the view box, so that they fill a frame of any width.
const PATHS = {
  farDune:
    "M-900,250H-120C-60,250 -30,214 30,214S130,250 200,246S310,206 370,210S470,250 520,250H1290V400H-900z",
  middleDune: "M-900,286H-60C40,286 90,256 195,256S350,282 450,282H1290V400H-900z",
  nearDune: "M-900,336H-80C0,336 40,326 120,330S240,346 310,342S420,330 480,330H1290V400H-900z",
  backLeaves:
    "M0,0Q-16,-28 -22,-58Q-2,-34 0,0Q2,-34 24,-56Q16,-26 0,0Q-26,-2 -44,-18Q-18,-18 0,0Q18,-18 44,-16Q26,-2 0,0z",
  frontLeaves:
    "M0,0Q-10,-34 1,-68Q10,-34 0,0Q-26,-14 -37,-41Q-12,-28 0,0Q12,-28 38,-39Q26,-12 0,0z",
};

function Agave({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={PATHS.backLeaves} fill={LEAF_COLORS.back} />
      <Path d={PATHS.frontLeaves} fill={LEAF_COLORS.front} />
    </G>
  );
}

/** The brand mark in a desert. It takes the free height and blends into the background below. */
export function WelcomeScene(): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const scale = size && Math.min(size.width / VIEW_BOX.width, size.height / VIEW_BOX.height);

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: colors.accentBackground }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        {GLOW_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={195}
            cy={180}
            r={radius}
            fill={colors.accent}
            fillOpacity={0.08}
          />
        ))}
        <Path d={PATHS.farDune} fill={colors.accent} fillOpacity={0.3} />
        <Path d={PATHS.middleDune} fill={colors.surfaceMuted} />
        <Agave transform="translate(30 280) scale(0.95)" />

        <Agave transform="translate(364 280) scale(1.05)" />
        <G fill={colors.border}>
          <Ellipse cx={195} cy={274} rx={112} ry={7} />
          <Ellipse cx={76} cy={317} rx={48} ry={5} />
          <Ellipse cx={310} cy={326} rx={52} ry={6} />
        </G>

        <Path d={PATHS.nearDune} fill={colors.background} />
      </Svg>
      {!!scale &&
        FIGURES.map((figure) => (
          <View
            key={figure.name}
            style={[
              styles.figure,
              {
                bottom: figure.bottom * scale,
                transform: [
                  { translateX: figure.x * scale },
                  { scaleX: figure.isMirrored ? -1 : 1 },
                ],
              },
            ]}
          >
            <Illustration name={figure.name} size={figure.size * scale} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 168,
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.md,
  },
  figure: { position: "absolute", alignSelf: "center" },
});
