import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { spacing, type ColorName, type TextVariant } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

const MAX_INLINE_VALUE_LENGTH = 36;

export type ListRowProps = Pick<AccessibilityProps, "role" | "aria-label" | "aria-checked"> & {
  title: string;
  /** Defaults to `body` beside a `value`, else `bodyStrong`. */
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  titleLineCount?: number;
  /** A string, or nested `AppText` elements. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  value?: string | null;
  /** Defaults to muted `body` in a pressable row, else `bodyStrong`. */
  valueVariant?: "body" | "bodyStrong" | "figure" | "secondary";
  /** An icon or a switch at the end. */
  trailing?: ReactNode;
  /** A pill, a button or a stepper at the end. It moves below the text at large font scales. */
  accessory?: ReactNode;
  /** Defaults to true for a pressable row that has nothing at its end and is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  titleVariant,
  titleColor = "text",
  titleLineCount,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  value,
  valueVariant,
  trailing,
  accessory,
  hasChevron,
  isDestructive = false,
  disabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isValueBelowTitle = isLargeText || (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const hasEndElement = !!trailing || (!!accessory && !isLargeText);
  const isChevronVisible = hasChevron ?? (!!onPress && !hasEndElement && !isDestructive);
  const resolvedValueVariant = valueVariant ?? (onPress ? "body" : "bodyStrong");

  const valueText = !!value && (
    <AppText
      variant={resolvedValueVariant}
      color={resolvedValueVariant === "body" ? "textSecondary" : undefined}
      style={!isValueBelowTitle && styles.value}
    >
      {value}
    </AppText>
  );

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant={titleVariant ?? (value ? "body" : "bodyStrong")}
          color={isDestructive ? "danger" : titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {isValueBelowTitle && valueText}
        {!!accessory && isLargeText && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {!isValueBelowTitle && valueText}
      {!!accessory && !isLargeText && <View>{accessory}</View>}
      {!!trailing && <View>{trailing}</View>}
      {isChevronVisible && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  if (!onPress && !onLongPress) {
    // `trailing` or `accessory` may be a control, which must stay focusable on its own.
    return (
      <View accessible={!trailing && !accessory} style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }

  return (
    <AppPressable
      disabled={disabled}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  stackedAccessory: { flexDirection: "row", marginTop: spacing.sm },
  value: { maxWidth: "55%", textAlign: "right" },
});
