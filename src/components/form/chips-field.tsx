import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import type { IconName } from "@/components/ui/icon";
import { useFormField } from "@/hooks/use-form-field";

type ChipValue = string | number | null;

type ChipsFieldProps = FieldProps & {
  options: readonly { value: ChipValue; label: string; icon?: IconName }[];
  /** Tapping the selected chip sets the value to null. */
  isClearable?: boolean;
};

export function ChipsField({
  name,
  label,
  hint,
  disabled,
  options,
  isClearable = false,
}: ChipsFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<ChipValue>(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => setValue(isClearable && option.value === value ? null : option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
