import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ModerationAction } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { ListGroup } from "@/components/ui/list-group";
import { QueryView } from "@/components/ui/query-view";
import { RadioRow } from "@/components/ui/radio-row";
import { createReportQueryOptions } from "@/hooks/moderation/moderation-cache";
import { MAX_REASON_LENGTH } from "@/hooks/moderation/reason-schema";
import { useReportDecisionForm } from "@/hooks/moderation/use-report-decision-form";
import { useFormField } from "@/hooks/use-form-field";
import { ACTION_STYLES, isDecision, isDismissal } from "@/utils/moderation";

export function ReportDecisionSheet({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createReportQueryOptions(reportId));
  const form = useReportDecisionForm(reportId);
  const { action } = form.values;
  const isMeasure = action !== null && !isDismissal(action);
  const reasonHint = isMeasure
    ? t("moderation.decision.measureHint")
    : t("moderation.decision.dismissalHint");

  return (
    <FormSheet
      form={form}
      title={t("moderation.decision.title")}
      submitLabel={
        action && isDecision(action) ? t(`moderation.decision.options.${action}.title`) : undefined
      }
      submitVariant={isMeasure ? "danger" : "accent"}
    >
      <QueryView query={query}>
        {(report) => <ActionField actions={report.availableActions} />}
      </QueryView>
      <TextField
        name="reason"
        label={t("moderation.reason")}
        hint={action ? reasonHint : undefined}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}

function ActionField({ actions }: { actions: ModerationAction[] }): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<ModerationAction | null>("action");

  return (
    <FieldFrame label={t("moderation.decision.action")} error={error}>
      <ListGroup>
        {actions.filter(isDecision).map((action) => (
          <RadioRow
            key={action}
            icon={ACTION_STYLES[action].icon}
            title={t(`moderation.decision.options.${action}.title`)}
            subtitle={t(`moderation.decision.options.${action}.effect`)}
            isSelected={action === value}
            onPress={() => setValue(action)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
