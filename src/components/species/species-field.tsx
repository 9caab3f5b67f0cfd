import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { useFormField } from "@/hooks/use-form-field";
import type { SpeciesSelection } from "@/state/species-picker";

import { SpeciesSelectBox } from "./species-select-box";

type SpeciesFieldProps = FieldProps & { isTypedNameAllowed?: boolean };

/** The field's value is a `SpeciesSummary` or null, and with `isTypedNameAllowed` also a string. */
export function SpeciesField({
  name,
  label,
  hint,
  disabled,
  isTypedNameAllowed = false,
}: SpeciesFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<SpeciesSelection | null>(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SpeciesSelectBox
        label={label}
        value={value}
        hasError={!!error}
        disabled={disabled}
        onChange={setValue}
        onTypedName={isTypedNameAllowed ? setValue : undefined}
      />
    </FieldFrame>
  );
}
