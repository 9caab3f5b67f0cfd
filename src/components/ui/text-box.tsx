import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type TextBoxProps = Omit<AppTextInputProps, "style"> & {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A control at the end, such as a ghost `IconButton`. */
  trailing?: ReactNode;
  /** Sets the text in the monospaced face of prices and weights. */
  isFigure?: boolean;
  hasError?: boolean;
};

/** A framed text input that is not bound to a form. */
export function TextBox({
  icon,
  prefix,
  suffix,
  trailing,
  isFigure = false,
  hasError = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.border;

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: inputProps.readOnly ? colors.surfaceMuted : colors.surface,
          borderColor: hasError ? colors.danger : validBorderColor,
        },
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      {!!prefix && <AppText variant="secondary">{prefix}</AppText>}
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFigure && styles.figure,
          !!prefix && styles.rightAligned,
        ]}
      />
      {!!suffix && (
        <AppText
          variant={isFigure ? "figure" : "body"}
          color="textSecondary"
          numberOfLines={1}
          style={styles.suffix}
        >
          {suffix}
        </AppText>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.rowInset,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
  },
  input: { flex: 1, minHeight: sizes.button - 2 * sizes.hairline },
  multiline: {
    minHeight: 124,
    maxHeight: 240,
    paddingTop: spacing.rowInset,
    paddingBottom: spacing.rowInset,
    textAlignVertical: "top",
  },
  figure: { fontFamily: typography.figure.fontFamily },
  rightAligned: { textAlign: "right" },
  suffix: { maxWidth: "65%" },
  trailing: { marginRight: -10 },
});
