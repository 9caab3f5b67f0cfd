import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Panel } from "@/components/ui/panel";
import { useFormField } from "@/hooks/use-form-field";

export function CheckboxField({ name, label, hint, disabled }: FieldProps): ReactElement {
  const { value, error, setValue } = useFormField<boolean>(name);

  return (
    <FieldFrame error={error}>
      <Panel isPadded={false} hasError={!!error}>
        <CheckboxRow
          title={label}
          subtitle={hint}
          value={value}
          onChange={setValue}
          disabled={disabled}
        />
      </Panel>
    </FieldFrame>
  );
}
