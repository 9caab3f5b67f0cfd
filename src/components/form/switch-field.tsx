import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import type { IconName } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { SwitchRow } from "@/components/ui/switch-row";
import { useFormField } from "@/hooks/use-form-field";

export function SwitchField({
  name,
  label,
  hint,
  disabled,
  icon,
}: FieldProps & { icon?: IconName }): ReactElement {
  const { value, error, setValue } = useFormField<boolean>(name);

  return (
    <FieldFrame error={error}>
      <Panel isPadded={false}>
        <SwitchRow
          title={label}
          subtitle={hint}
          icon={icon}
          value={value}
          onChange={setValue}
          disabled={disabled}
        />
      </Panel>
    </FieldFrame>
  );
}
