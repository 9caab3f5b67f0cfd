import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";
import type { ListingFormValues } from "@/hooks/listing-editor/listing-form-values";
import type { SubmitFailure } from "@/hooks/use-form";

/** Hidden unless the species or the server requires a number, or the form already holds one. */
export function CertificateField({ isRequired }: { isRequired: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { values, initialValues, status } = useFormikContext<ListingFormValues>();
  // The lookup behind `isRequired` may have failed or may still be running.
  const isRequiredByServer = !!(status as SubmitFailure | undefined)?.fieldErrors.certificateNumber;
  const hasNumber = !!(values.certificateNumber || initialValues.certificateNumber);
  if (!isRequired && !isRequiredByServer && !hasNumber) return null;

  return (
    <TextField
      name="certificateNumber"
      label={t("listingEditor.animal.certificate")}
      hint={t("listingEditor.animal.certificateHint")}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
