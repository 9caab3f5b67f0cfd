import Joi from "joi";

import { setCachedAccount } from "@/api/authentication";
import { requestEmailChange } from "@/api/generated";
import { useForm } from "@/hooks/use-form";
import { emailSchema } from "@/utils/validation";

const schema = Joi.object({ email: emailSchema, password: Joi.string().required() });

export function useEmailForm() {
  return useForm({
    initialValues: { email: "", password: "" },
    schema,
    onSubmit: async (body) => {
      const { data } = await requestEmailChange({ body });
      setCachedAccount(data);
    },
  });
}
