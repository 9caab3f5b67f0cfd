import { getIn, useFormikContext, type FormikValues } from "formik";

import type { SubmitFailure } from "@/hooks/use-form";

type FormField<Value> = {
  value: Value;
  /** The translated error to show, from validation or from the server. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
};

/** Binds a field component to the surrounding form by `name`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const form = useFormikContext<FormikValues>();
  const { value, error, touched } = form.getFieldMeta<Value>(name);
  const failure = form.status as SubmitFailure | undefined;

  const isValidationVisible = typeof error === "string" && (touched || form.submitCount > 0);
  const serverError =
    failure && getIn(failure.values, name) === value ? failure.fieldErrors[name] : undefined;

  return {
    value,
    error: isValidationVisible ? error : serverError,
    setValue: (nextValue) => void form.setFieldValue(name, nextValue),
    markTouched: () => void form.setFieldTouched(name),
  };
}
