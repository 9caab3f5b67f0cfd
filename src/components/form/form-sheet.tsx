import { FormikProvider } from "formik";
import type { ReactElement } from "react";

import { FormFooter, type FormFooterProps } from "@/components/form/form-footer";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import type { Form } from "@/hooks/use-form";

type FormSheetProps<Values> = FormFooterProps &
  Pick<SheetProps, "title" | "subtitle" | "headerAction" | "children"> & { form: Form<Values> };

export function FormSheet<Values>({
  form,
  title,
  subtitle,
  headerAction,
  children,
  ...footerProps
}: FormSheetProps<Values>): ReactElement {
  useDiscardConfirmation(form.hasUnsavedChanges && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        headerAction={headerAction}
        footer={<FormFooter {...footerProps} />}
      >
        {children}
      </Sheet>
    </FormikProvider>
  );
}
