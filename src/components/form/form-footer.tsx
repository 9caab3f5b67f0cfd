import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "@/components/form/form-error";
import { Button, type ButtonAction } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";

export type FormFooterProps = {
  /** Defaults to "Speichern". */
  submitLabel?: string;
  submitIcon?: IconName;
  submitVariant?: "accent" | "danger";
  /** For states such as a running upload. Invalid input leaves the button enabled. */
  isSubmitDisabled?: boolean;
  secondaryAction?: ButtonAction & { isDestructive?: boolean };
};

export function FormFooter({
  submitLabel,
  submitIcon,
  submitVariant,
  isSubmitDisabled,
  secondaryAction,
}: FormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting, submitForm } = useFormikContext();

  return (
    <>
      <FormError />
      <Button
        label={submitLabel ?? t("form.save")}
        icon={submitIcon}
        variant={submitVariant}
        isLoading={isSubmitting}
        disabled={isSubmitDisabled}
        onPress={submitForm}
      />
      {secondaryAction && (
        <Button
          {...secondaryAction}
          variant={secondaryAction.isDestructive ? "danger" : "ghost"}
          isCompact
          disabled={isSubmitting || secondaryAction.disabled}
        />
      )}
    </>
  );
}
