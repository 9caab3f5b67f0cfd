import Joi from "joi";
import { useTranslation } from "react-i18next";

import { setCachedAccount } from "@/api/authentication";
import { changePassword } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { passwordSchema } from "@/utils/validation";

const schema = Joi.object({ password: Joi.string().required(), newPassword: passwordSchema });

type PasswordFormValues = { password: string; newPassword: string };

export function usePasswordForm(): Form<PasswordFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return useForm({
    initialValues: { password: "", newPassword: "" },
    schema,
    onSubmit: async (body) => {
      const { data } = await changePassword({ body });
      setCachedAccount(data);
      showToast(t("account.password.saved"));
      goBack();
    },
  });
}
