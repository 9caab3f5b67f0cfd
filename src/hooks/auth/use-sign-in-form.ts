import Joi from "joi";

import { completeSignIn } from "@/api/authentication";
import { login, type LoginRequest } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { emailSchema } from "@/utils/validation";

const schema = Joi.object({ email: emailSchema, password: Joi.string().required() });

export function useSignInForm(initialEmail: string): Form<LoginRequest> {
  return useForm({
    initialValues: { email: initialEmail, password: "" },
    schema,
    onSubmit: async (body) => {
      const { data } = await login({ body });
      completeSignIn(data);
    },
  });
}
