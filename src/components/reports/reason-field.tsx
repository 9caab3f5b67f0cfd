import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReportReason } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import type { IconName } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/radio-row";
import { useFormField } from "@/hooks/use-form-field";

const REASON_ICONS: Record<ReportReason, IconName> = {
  animal_welfare: "heart-outline",
  species_protection: "shield-outline",
  fraud: "cash-remove",
  harassment: "message-alert-outline",
  spam: "bullhorn-outline",
  rights_violation: "copyright",
  child_safety: "account-child-outline",
  other: "dots-horizontal",
};

export function ReasonField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<ReportReason | null>("reason");

  return (
    <FieldFrame label={t("reports.reason")} error={error}>
      <ListGroup>
        {Object.values(ReportReason).map((reason) => (
          <RadioRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`reports.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => setValue(reason)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
