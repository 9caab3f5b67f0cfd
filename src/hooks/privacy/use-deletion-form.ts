import Joi from "joi";

import { deleteAccount } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { endDeletedAccountSession } from "@/state/session";

const schema = Joi.object({ password: Joi.string().required() });

type DeletionFormValues = { password: string };

export function useDeletionForm(): Form<DeletionFormValues> {
  return useForm({
    initialValues: { password: "" },
    schema,
    onSubmit: async (body) => {
      await deleteAccount({ body });
      endDeletedAccountSession();
    },
  });
}
