import Joi from "joi";
import { useState } from "react";

import { requestPasswordReset } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { emailSchema } from "@/utils/validation";

const schema = Joi.object({ email: emailSchema });

type PasswordResetFormValues = { email: string };

type PasswordResetFormResult = {
  form: Form<PasswordResetFormValues>;
  requestedEmail: string | null;
};

export function usePasswordResetForm(initialEmail: string): PasswordResetFormResult {
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);

  const form = useForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: async (body) => {
      await requestPasswordReset({ body });
      setRequestedEmail(body.email);
    },
  });

  return { form, requestedEmail };
}
