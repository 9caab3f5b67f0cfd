import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EvidenceKind } from "@/api/generated";
import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { ListGroup } from "@/components/ui/list-group";
import { useFormField } from "@/hooks/use-form-field";

export function EvidenceField({ name, label }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: selectedKinds, error, setValue } = useFormField<EvidenceKind[]>(name);

  return (
    <FieldFrame label={label} error={error}>
      <ListGroup>
        {Object.values(EvidenceKind).map((kind) => (
          <CheckboxRow
            key={kind}
            title={t(`verification.evidenceKinds.${kind}`)}
            value={selectedKinds.includes(kind)}
            onChange={(isChecked) =>
              setValue(
                isChecked
                  ? [...selectedKinds, kind]
                  : selectedKinds.filter((other) => other !== kind),
              )
            }
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
