import { getIn, useFormikContext, type FormikValues } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Notice } from "@/components/ui/notice";
import type { SubmitFailure } from "@/hooks/use-form";

/** Says why the last submit failed: invalid fields, or an error that belongs to no field. */
export function FormError() {
  const { t } = useTranslation();
  const { status, values, isValid, submitCount } = useFormikContext<FormikValues>();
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

  return message ? <Notice tone="danger" message={message} /> : null;
}
