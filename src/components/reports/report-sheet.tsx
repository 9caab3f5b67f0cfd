import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { MAX_DETAILS_LENGTH, useReportForm } from "@/hooks/reports/use-report-form";
import { useGoBack } from "@/hooks/use-go-back";
import type { ReportTarget } from "@/state/report";

import { ReasonField } from "./reason-field";

export function ReportSheet(target: ReportTarget): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, receipt } = useReportForm(target);
  const title = t(`reports.titles.${target.targetType}`);

  if (receipt) {
    return (
      <Sheet title={title} footer={<Button label={t("common.done")} onPress={goBack} />}>
        <EmptyState
          illustration="tortoise"
          title={t("reports.receipt.title")}
          message={t("reports.receipt.message")}
        />
        <ListGroup>
          <ListRow
            title={t("reports.receipt.reference")}
            value={receipt.reference}
            valueVariant="figure"
          />
        </ListGroup>
        <Notice icon="phone-alert-outline" message={t("reports.receipt.emergency")} />
      </Sheet>
    );
  }

  return (
    <FormSheet form={form} title={title} submitLabel={t("reports.submit")}>
      <ReasonField />
      <TextField
        name="details"
        label={t("reports.details")}
        placeholder={t("reports.detailsPlaceholder")}
        hint={t("reports.detailsHint")}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
    </FormSheet>
  );
}
