import Joi from "joi";
import { useState } from "react";

import { createReport, type ReportReason, type ReportReceipt } from "@/api/generated";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import type { ReportTarget } from "@/state/report";
import { createOptionalTextSchema } from "@/utils/validation";

export const MAX_DETAILS_LENGTH = 5000;

const schema = Joi.object({
  reason: Joi.string().required(),
  details: createOptionalTextSchema(MAX_DETAILS_LENGTH),
});

type ReportFormValues = { reason: ReportReason | null; details: string };

type ReportFormResult = { form: Form<ReportFormValues>; receipt: ReportReceipt | null };

export function useReportForm(target: ReportTarget): ReportFormResult {
  const { sendCreate } = useCreateRequest();
  const [receipt, setReceipt] = useState<ReportReceipt | null>(null);

  const form = useForm<ReportFormValues>({
    initialValues: { reason: null, details: "" },
    schema,
    onSubmit: async ({ reason, details }) => {
      const { data } = await sendCreate({
        content: { ...target, reason: reason!, details },
        create: (body) => createReport({ body }),
      });
      setReceipt(data);
    },
  });

  return { form, receipt };
}
