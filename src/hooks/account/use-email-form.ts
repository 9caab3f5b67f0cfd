import Joi from "joi";

import { setCachedAccount } from "@/api/authentication";
import { requestEmailChange } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { emailSchema } from "@/utils/validation";

const schema = Joi.object({ email: emailSchema, password: Joi.string().required() });

type EmailFormValues = { email: string; password: string };

export function useEmailForm(): Form<EmailFormValues> {
  return useForm({
    initialValues: { email: "", password: "" },
    schema,
    onSubmit: async (body) => {
      const { data } = await requestEmailChange({ body });
      setCachedAccount(data);
    },
  });
}
