import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Draws the chip as selected with a cross. `onPress` removes it. */
  isRemovable?: boolean;
  disabled?: boolean;
  role?: "button" | "tab" | "radio" | "checkbox";
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isRemovable = false,
  disabled,
  role = "button",
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A scrolling row does not limit its chips, and must show that it continues.
  const maxWidth = useWindowDimensions().width * 0.8;
  const isFilled = isSelected || isRemovable;
  const isCheckable = role === "radio" || role === "checkbox";
  const foreground = isFilled ? "background" : "text";

  return (
    <AppPressable
      role={role}
      aria-label={isRemovable ? t("ui.remove", { label }) : label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          {
            maxWidth,
            backgroundColor: isFilled ? colors.text : colors.surface,
            borderColor: isFilled ? colors.text : colors.border,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="control" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {isRemovable && <Icon name="close" size={16} color={foreground} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
  },
  label: { flexShrink: 1 },
});
