import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, sizes, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const VARIANT_COLORS = {
  surface: { foreground: "text", background: "surface", border: "border" },
  accent: { foreground: "onAccent", background: "accent", border: "accent" },
  ghost: { foreground: "textSecondary", background: "transparent", border: "transparent" },
  onPhoto: { foreground: "onPhoto", background: "scrim", border: "transparent" },
} as const satisfies Record<string, Record<string, ColorName>>;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  isActive?: boolean;
  badgeCount?: number;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  color,
  isActive = false,
  badgeCount = 0,
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[isActive ? "accent" : variant];
  const isOnPhoto = variant === "onPhoto";

  return (
    <AppPressable
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      aria-selected={isActive}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.touchTarget, isOnPhoto && styles.inset, style]}
    >
      <View
        style={[styles.disc, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color ?? foreground]} />
        ) : (
          <Icon
            name={icon}
            size={isOnPhoto ? 18 : 22}
            color={color ?? foreground}
            allowFontScaling={false}
          />
        )}
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget },
  inset: { padding: 6 },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
  },
  badge: { position: "absolute", top: -3, right: -3 },
});
