import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/hooks/use-theme";

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A borderless `TextInput` in the theme's colours. The parent draws its frame and focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // Only iOS makes the highlight translucent by itself, which keeps selected text readable.
      selectionColor={Platform.OS === "ios" ? colors.accent : `${colors.accent}66`}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontSize: 16, outlineStyle: "solid", outlineWidth: 0 },
});
