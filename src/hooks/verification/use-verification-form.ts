import Joi from "joi";

import { requestVerification, type EvidenceKind } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";
import { convertToMediaIds, type FormPhoto } from "@/hooks/media/form-photos";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";

/** The server renders every PDF page before it answers. */
const SUBMIT_TIMEOUT_MS = 60_000;

const schema = Joi.object({
  evidenceKinds: Joi.array().min(1).messages({ "array.min": "verification.form.evidenceMissing" }),
  documents: Joi.array()
    .min(1)
    .custom((documents: FormPhoto[], helpers) =>
      documents.every(({ status }) => status === "uploaded")
        ? documents
        : helpers.message({ custom: "verification.documents.incomplete" }),
    )
    .messages({ "array.min": "verification.documents.missing" }),
});

type VerificationFormValues = { evidenceKinds: EvidenceKind[]; documents: FormPhoto[] };

export function useVerificationForm(): Form<VerificationFormValues> {
  const goBack = useGoBack();
  const { sendCreate } = useCreateRequest();

  return useForm<VerificationFormValues>({
    initialValues: { evidenceKinds: [], documents: [] },
    schema,
    fieldAliases: { documentIds: "documents" },
    onSubmit: async ({ evidenceKinds, documents }) => {
      await sendCreate({
        content: { evidenceKinds, documentIds: convertToMediaIds(documents) },
        create: (body) => requestVerification({ body, timeout: SUBMIT_TIMEOUT_MS }),
      });
      await invalidateOperations("getOwnVerification");
      goBack();
    },
  });
}
