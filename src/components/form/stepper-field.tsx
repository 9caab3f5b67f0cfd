import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { Stepper } from "@/components/ui/stepper";
import { useFormField } from "@/hooks/use-form-field";

type StepperFieldProps = FieldProps & { min?: number; max?: number };

export function StepperField({
  name,
  label,
  hint,
  ...stepperProps
}: StepperFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<number>(name);

  return (
    <FieldFrame hint={hint} error={error}>
      <Panel isPadded={false} hasError={!!error}>
        <ListRow
          title={label}
          accessory={<Stepper label={label} value={value} onChange={setValue} {...stepperProps} />}
        />
      </Panel>
    </FieldFrame>
  );
}
