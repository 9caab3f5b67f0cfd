import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { SegmentedControl, type SegmentOption } from "@/components/ui/segmented-control";
import { useFormField } from "@/hooks/use-form-field";

type SegmentedFieldProps<Value> = FieldProps & { options: readonly SegmentOption<Value>[] };

export function SegmentedField<Value extends string | number | boolean | null>({
  name,
  label,
  hint,
  disabled,
  options,
}: SegmentedFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value>(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={setValue}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
