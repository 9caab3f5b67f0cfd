import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "@/components/ui/app-text-input";
import { IconButton } from "@/components/ui/icon-button";
import { sizes, typography } from "@/constants/theme";

type StepperProps = {
  /** The accessible name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
};

/** A whole number from `min` to `max`, changed with two buttons or typed. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 999,
  disabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  // Holds text that is empty or below `min` while the user is still typing.
  const [draft, setDraft] = useState<string | null>(null);

  const commitValue = (nextValue: number) => {
    setDraft(null);
    onChange(Math.min(max, Math.max(min, nextValue)));
  };

  const handleChangeText = (text: string) => {
    if (!/^\d*$/.test(text)) return;
    commitValue(Number(text));
    if (text === "" || Number(text) < min) setDraft(text);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t("ui.decrease", { label })}
        disabled={disabled || value <= min}
        onPress={() => commitValue(value - 1)}
      />
      <AppTextInput
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setDraft(null)}
        readOnly={disabled}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t("ui.increase", { label })}
        disabled={disabled || value >= max}
        onPress={() => commitValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  input: {
    width: 52,
    height: sizes.touchTarget,
    fontFamily: typography.figure.fontFamily,
    fontSize: 18,
    textAlign: "center",
  },
});
