import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/form/form-sheet";
import { EMPTY_PORTION, portionSchema } from "@/hooks/records/record-form-values";
import { portionRequest } from "@/hooks/records/record-requests";
import { useForm } from "@/hooks/use-form";

import { PortionFields } from "./portion-fields";

const { useRequest } = portionRequest;

export function PortionSheet(): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  const form = useForm({
    initialValues: request?.input.portion ?? EMPTY_PORTION,
    schema: portionSchema,
    onSubmit: (portion) => request?.complete(portion),
  });
  if (!request) return <Redirect href="/animals" />;

  return (
    <FormSheet
      form={form}
      title={t("records.round.selectFood")}
      subtitle={request.input.subtitle}
      submitLabel={t("records.round.apply")}
    >
      <PortionFields suggestions={request.input.suggestions} />
    </FormSheet>
  );
}
