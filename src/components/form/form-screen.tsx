import { FormikProvider } from "formik";
import type { ReactElement, ReactNode } from "react";

import { FormFooter, type FormFooterProps } from "@/components/form/form-footer";
import { KeyboardScrollContent } from "@/components/ui/keyboard-scroll-content";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/screen-header";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import type { Form } from "@/hooks/use-form";

type FormScreenProps<Values> = FormFooterProps &
  Pick<ScreenHeaderProps, "title" | "subtitle" | "actions" | "backIcon"> & {
    form: Form<Values>;
    /** Set to false where typed text is not worth a question, as on sign-in. */
    shouldConfirmDiscard?: boolean;
    children: ReactNode;
  };

export function FormScreen<Values>({
  form,
  title,
  subtitle,
  actions,
  backIcon,
  shouldConfirmDiscard = true,
  children,
  ...footerProps
}: FormScreenProps<Values>): ReactElement {
  useDiscardConfirmation(shouldConfirmDiscard && form.hasUnsavedChanges && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Screen>
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} backIcon={backIcon} />
        <KeyboardScrollContent footer={<FormFooter {...footerProps} />}>
          {children}
        </KeyboardScrollContent>
      </Screen>
    </FormikProvider>
  );
}
