import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import type { IconName } from "@/components/ui/icon";
import { useFormField } from "@/hooks/use-form-field";

type ChipValue = string | number | null;

type ChipsFieldProps = FieldProps & {
  options: readonly { value: ChipValue; label: string; icon?: IconName }[];
  /** The field's value is an array of the selected values. */
  isMultiple?: boolean;
  /** Tapping the selected chip of a single-choice field sets the value to null. */
  isClearable?: boolean;
};

export function ChipsField({
  name,
  label,
  hint,
  disabled,
  options,
  isMultiple = false,
  isClearable = false,
}: ChipsFieldProps) {
  const { value, error, setValue } = useFormField<ChipValue | ChipValue[]>(name);
  const selectedValues = Array.isArray(value) ? value : [value];

  const toggleValue = (chipValue: ChipValue) => {
    const isSelected = selectedValues.includes(chipValue);
    if (!isMultiple) setValue(isSelected && isClearable ? null : chipValue);
    else if (isSelected) setValue(selectedValues.filter((selected) => selected !== chipValue));
    else setValue([...selectedValues, chipValue]);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            disabled={disabled}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
