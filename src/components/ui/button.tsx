import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** A button as data, for components that choose its look themselves. */
export type ButtonAction = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isLoading?: boolean;
  disabled?: boolean;
};

const VARIANT_COLORS = {
  accent: { foreground: "onAccent", background: "accent", border: "accent" },
  secondary: { foreground: "text", background: "surface", border: "border" },
  ghost: { foreground: "accentText", background: "transparent", border: "transparent" },
  danger: { foreground: "danger", background: "dangerBackground", border: "dangerBackground" },
} as const satisfies Record<string, Record<string, ColorName>>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  /** 44 high instead of 52, for buttons inside cards and rows. */
  isCompact?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  icon,
  onPress,
  variant = "accent",
  isLoading = false,
  disabled = false,
  isCompact = false,
  "aria-label": accessibleLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <AppText
        variant={isCompact ? "bodyStrong" : "button"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
    borderWidth: sizes.hairline,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
