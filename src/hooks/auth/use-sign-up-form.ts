import { usePreventRemove } from "expo-router/react-navigation";
import Joi from "joi";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { completeSignIn } from "@/api/authentication";
import { getFieldErrors } from "@/api/errors";
import { register } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { getLanguage } from "@/i18n";
import { showToast } from "@/state/toast";
import { displayNameSchema } from "@/utils/account-validation";
import { emailSchema, passwordSchema, postcodeSchema } from "@/utils/validation";

type SignUpStep = "credentials" | "profile";

const SCHEMAS_BY_STEP = {
  credentials: Joi.object({ email: emailSchema, password: passwordSchema }),
  profile: Joi.object({
    displayName: displayNameSchema,
    postcode: postcodeSchema,
    consentAccepted: Joi.valid(true),
    email: emailSchema,
  }),
};

const INITIAL_VALUES = {
  email: "",
  password: "",
  displayName: "",
  postcode: "",
  consentAccepted: false,
};

type SignUpFormValues = typeof INITIAL_VALUES;

type SignUpFormResult = { form: Form<SignUpFormValues>; step: SignUpStep };

export function useSignUpForm(): SignUpFormResult {
  const { t } = useTranslation();
  const [step, setStep] = useState<SignUpStep>("credentials");

  async function registerAccount(values: SignUpFormValues): Promise<void> {
    const { data } = await register({
      body: { ...values, consentAccepted: true, language: getLanguage() },
    }).catch((error: unknown) => {
      const fieldErrors = getFieldErrors(error);
      if (fieldErrors.email || fieldErrors.password) setStep("credentials");
      throw error;
    });
    completeSignIn(data);
    showToast(t("auth.signUp.result", { email: data.user.email }));
  }

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: SCHEMAS_BY_STEP[step],
    onSubmit: async (values, { resetForm }) => {
      if (step === "profile") return registerAccount(values);
      // Clears the submit count, so that the second step starts without error messages.
      resetForm({ values });
      setStep("profile");
    },
  });

  usePreventRemove(step === "profile" && !form.isSubmitting, () => setStep("credentials"));

  return { form, step };
}
