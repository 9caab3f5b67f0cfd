import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type PanelProps = ViewProps & {
  /** Set to false for photos and rows that reach the border. */
  isPadded?: boolean;
  hasError?: boolean;
  /** Makes the whole panel one button. Name it with `aria-label`. */
  onPress?: () => void;
};

export function Panel({
  isPadded = true,
  hasError = false,
  onPress,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const { colors } = useTheme();
  const panelStyle = [
    styles.panel,
    isPadded && styles.padded,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : colors.border },
    style,
  ];

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={panelStyle} {...viewProps} />
  ) : (
    <View style={panelStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.panel, borderWidth: sizes.hairline, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
