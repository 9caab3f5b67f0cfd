import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }, style]}>
      <AppText variant="badge" color="background" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
