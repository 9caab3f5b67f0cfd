import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import type { ButtonAction } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type ComposerRowProps = Omit<AppTextInputProps, "style"> & {
  photoAction: Omit<ButtonAction, "icon">;
  sendAction: Omit<ButtonAction, "icon">;
};

/** A growing text input between a photo button and a send button. */
export function ComposerRow({
  photoAction,
  sendAction,
  ...inputProps
}: ComposerRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <IconButton icon="image-outline" {...photoAction} />
      <AppTextInput
        multiline
        {...inputProps}
        style={[styles.input, { backgroundColor: colors.surfaceMuted }]}
      />
      <IconButton icon="arrow-up" variant="accent" {...sendAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
  },
});
