import {
  getIn,
  setIn,
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from "formik";
import type Joi from "joi";
import { useEffect, useRef, useState } from "react";

import { getErrorMessage, getFieldErrors, isRequestError, showErrorToast } from "@/api/errors";
import { useServices } from "@/services/services-context";
import { validateValues } from "@/utils/validation";

/** Formik's `status` after a failed submit. */
export type SubmitFailure = {
  /** Set unless every error belongs to a field of the form. */
  message?: string;
  fieldErrors: Record<string, string>;
  /** The submitted values. A field's error shows until its value differs from these. */
  values: FormikValues;
};

type FormOptions<Values> = {
  initialValues: Values;
  schema: Joi.ObjectSchema;
  /**
   * Receives the trimmed values. A thrown error is shown in the form. Return `false` when nothing
   * was saved, for example after a declined confirmation, so that leaving still asks first.
   */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  /** Form field names by API field name, where they differ: `{ priceCents: "price" }`. */
  fieldAliases?: Record<string, string>;
};

export type Form<Values> = FormikContextType<Values> & {
  hasUnsavedChanges: boolean;
  /** Runs another action, such as delete or save draft, like `onSubmit` but without validation. */
  runAction: (action: () => unknown) => Promise<void>;
};

function createSubmitFailure(
  error: unknown,
  values: FormikValues,
  fieldAliases: Record<string, string>,
): SubmitFailure {
  const apiErrors = Object.entries(getFieldErrors(error));
  const formErrors = apiErrors
    .map(([name, message]) => [fieldAliases[name] ?? name, message] as const)
    .filter(([name]) => getIn(values, name) !== undefined);
  const hasOnlyFieldErrors = formErrors.length > 0 && formErrors.length === apiErrors.length;

  return {
    message: hasOnlyFieldErrors ? undefined : getErrorMessage(error),
    fieldErrors: Object.fromEntries(formErrors),
    values,
  };
}

export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  fieldAliases = {},
}: FormOptions<Values>): Form<Values> {
  const { crashReporter } = useServices();
  const [savedValues, setSavedValues] = useState<Values | null>(null);
  // A second tap can arrive before React has rendered `isSubmitting`.
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const runExclusively = async (task: () => Promise<unknown>): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().finally(() => {
      isRunningRef.current = false;
    });
  };

  const executeAction = async (
    action: () => unknown,
    values: Values,
    helpers: FormikHelpers<Values>,
  ): Promise<void> => {
    helpers.setStatus(undefined);
    try {
      const result = await action();
      if (result !== false) setSavedValues(values);
    } catch (error) {
      if (!isRequestError(error)) crashReporter.reportError(error);
      if (isMountedRef.current) helpers.setStatus(createSubmitFailure(error, values, fieldAliases));
      else showErrorToast(error);
    }
  };

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) =>
      Object.entries(validateValues(schema, values).errors).reduce<FormikErrors<Values>>(
        (errors, [path, message]) => setIn(errors, path, message),
        {},
      ),
    onSubmit: (values, helpers) =>
      executeAction(
        () => onSubmit(validateValues(schema, values).values, helpers),
        values,
        helpers,
      ),
  });

  const submitForm = () => runExclusively(formik.submitForm);

  return {
    ...formik,
    hasUnsavedChanges: formik.dirty && formik.values !== savedValues,
    submitForm,
    handleSubmit: () => void submitForm(),
    runAction: (action) =>
      runExclusively(async () => {
        formik.setSubmitting(true);
        await executeAction(action, formik.values, formik);
        formik.setSubmitting(false);
      }),
  };
}
