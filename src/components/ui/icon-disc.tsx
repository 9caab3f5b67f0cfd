import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { radii, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type IconDiscProps = {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** A light fill such as one of `recordColors`. Overrides `tone`. */
  backgroundColor?: string;
};

export function IconDisc({
  icon,
  size = 36,
  tone = "accent",
  backgroundColor,
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: backgroundColor ?? colors[background] },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={backgroundColor ? "onAccent" : foreground}
        allowFontScaling={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
