import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = Omit<AppTextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("ui.clearSearch")}
          variant="ghost"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.rowInset,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});
