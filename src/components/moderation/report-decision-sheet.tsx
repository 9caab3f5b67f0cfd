import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ModerationAction, ReportReview } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { ListGroup } from "@/components/ui/list-group";
import { QueryView } from "@/components/ui/query-view";
import { RadioRow } from "@/components/ui/radio-row";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { MAX_REASON_LENGTH } from "@/hooks/moderation/reason-schema";
import { useReport } from "@/hooks/moderation/use-report";
import {
  useReportDecisionForm,
  type DecisionValues,
} from "@/hooks/moderation/use-report-decision-form";
import { useFormField } from "@/hooks/use-form-field";
import { ACTION_STYLES, getReasonTemplate, isDecision, isDismissal } from "@/utils/moderation";

export function ReportDecisionSheet({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReport(reportId);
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
        action && isDecision(action)
          ? t(`moderation.decision.options.${action}.title`)
          : t("moderation.review.decide.open")
      }
      submitVariant={isMeasure ? "danger" : "accent"}
    >
      <QueryView query={query} skeleton={<SkeletonList rowCount={4} hasThumbnail={false} />}>
        {(report) => <ActionField report={report} />}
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

function ActionField({ report }: { report: ReportReview }): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<DecisionValues>();
  const { error } = useFormField("action");

  const selectAction = (action: ModerationAction) => {
    const previousTemplate = values.action && getReasonTemplate(values.action, report.reason);
    const isReasonEdited = values.reason !== "" && values.reason !== previousTemplate;
    const reason = isReasonEdited ? values.reason : getReasonTemplate(action, report.reason);
    void setValues({ action, reason });
  };

  return (
    <FieldFrame label={t("moderation.decision.action")} error={error}>
      <ListGroup>
        {report.availableActions.filter(isDecision).map((action) => (
          <RadioRow
            key={action}
            icon={ACTION_STYLES[action].icon}
            title={t(`moderation.decision.options.${action}.title`)}
            subtitle={t(`moderation.decision.options.${action}.effect`)}
            isSelected={action === values.action}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
