import { getIn, useFormikContext, type FormikValues } from "formik";
import { use, useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Notice } from "@/components/ui/notice";
import type { SubmitFailure } from "@/hooks/use-form";
import { InvalidFieldsContext } from "@/hooks/use-invalid-fields";

/** Says why the last submit failed, and scrolls to the first invalid field. */
export function FormError(): ReactElement | null {
  const { t } = useTranslation();
  const { status, values, isValid, isSubmitting, submitCount } = useFormikContext<FormikValues>();
  const invalidFields = use(InvalidFieldsContext);
  const failure = status as SubmitFailure | undefined;

  const hasRejectedField = Object.keys(failure?.fieldErrors ?? {}).some(
    (name) => getIn(failure?.values, name) === getIn(values, name),
  );
  const hasInvalidField = submitCount > 0 && !isValid;
  const serverMessage = failure?.message ?? (hasRejectedField ? t("form.checkFields") : undefined);
  const message = hasInvalidField ? t("form.checkFields") : serverMessage;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const revealFirstField = useEffectEvent(() => invalidFields?.revealFirstField());
  useEffect(() => {
    if (!isSubmitting) void revealFirstField();
  }, [isSubmitting, submitCount, failure]);

  return message ? <Notice tone="danger" message={message} /> : null;
}
