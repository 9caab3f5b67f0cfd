import Joi from "joi";

import { deleteAccount } from "@/api/generated";
import { useForm } from "@/hooks/use-form";
import { endDeletedAccountSession } from "@/state/session";

const schema = Joi.object({ password: Joi.string().required() });

export function useDeletionForm() {
  return useForm({
    initialValues: { password: "" },
    schema,
    onSubmit: async (body) => {
      await deleteAccount({ body });
      endDeletedAccountSession();
    },
  });
}
