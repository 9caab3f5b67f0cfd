import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { IconButton } from "@/components/ui/icon-button";
import { TextBox, type TextBoxProps } from "@/components/ui/text-box";
import { useFormField } from "@/hooks/use-form-field";
import { formatDecimal } from "@/utils/format-number";

type TextFieldProps = FieldProps &
  Omit<TextBoxProps, "ref" | "value" | "hasError" | "maxLength"> & {
    /** Hides the text and adds a reveal button. */
    isPassword?: boolean;
    /** The counter's limit in a multiline field. The schema enforces it, so pasted text is never cut. */
    maxLength?: number;
  };

const PASSWORD_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;
const NEXT_KEY_PROPS = {
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
} as const;

export function TextField({
  name,
  label,
  hint,
  disabled,
  isPassword = false,
  maxLength,
  trailing,
  onChangeText,
  onBlur,
  ...boxProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);

  const counter =
    boxProps.multiline && maxLength
      ? `${formatDecimal(value.length)} / ${formatDecimal(maxLength)}`
      : undefined;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={counter}
      focusInput={() => inputRef.current?.focus()}
    >
      <TextBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        hasError={!!error}
        readOnly={disabled}
        secureTextEntry={isPassword && !isRevealed}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          // An empty field is reported on submit, not when the focus merely passes through it.
          if (value !== "") markTouched();
          onBlur?.(event);
        }}
        trailing={
          isPassword ? (
            <IconButton
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              label={isRevealed ? t("form.hidePassword") : t("form.showPassword")}
              variant="ghost"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ) : (
            trailing
          )
        }
        {...(isPassword && PASSWORD_PROPS)}
        {...(boxProps.returnKeyType === "next" && NEXT_KEY_PROPS)}
        {...boxProps}
      />
    </FieldFrame>
  );
}
