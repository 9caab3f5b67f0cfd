import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type TextButtonProps = ButtonAction & {
  color?: ColorName;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

/** A text action without horizontal padding, so that it aligns with the content around it. */
export function TextButton({
  label,
  icon,
  onPress,
  isLoading = false,
  disabled = false,
  color = "accentText",
  maxFontSizeMultiplier,
  style,
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
