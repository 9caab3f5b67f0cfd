import Joi from "joi";
import { useState } from "react";

import { requestPasswordReset } from "@/api/generated";
import { useForm } from "@/hooks/use-form";
import { emailSchema } from "@/utils/validation";

const schema = Joi.object({ email: emailSchema });

export function usePasswordResetForm(initialEmail: string) {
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
