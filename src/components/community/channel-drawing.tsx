import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { ChannelSummary } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { useTheme } from "@/hooks/use-theme";
import { getChannelIllustration } from "@/utils/channel-illustrations";

const BACKGROUND_COLORS = ["accentBackground", "infoBackground", "successBackground"] as const;

type ChannelDrawingProps = { channel: ChannelSummary; size: number; style?: StyleProp<ViewStyle> };

/** Stands in for a cover. The background alternates between adjacent channels. */
export function ChannelDrawing({ channel, size, style }: ChannelDrawingProps): ReactElement {
  const { colors } = useTheme();
  const colorName = BACKGROUND_COLORS[channel.sort % BACKGROUND_COLORS.length] ?? "surfaceMuted";

  return (
    <View style={[styles.frame, { backgroundColor: colors[colorName] }, style]}>
      <Illustration name={getChannelIllustration(channel)} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
