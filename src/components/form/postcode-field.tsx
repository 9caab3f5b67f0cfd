import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";
import { useFormField } from "@/hooks/use-form-field";
import { usePostcodeQuery } from "@/hooks/use-postcode-query";

/** Shows the city beside the input as soon as the postcode is complete. */
export function PostcodeField({
  name = "postcode",
  ...fieldProps
}: Partial<ComponentProps<typeof TextField>>): ReactElement {
  const { t } = useTranslation();
  const { value } = useFormField<string>(name);
  const postcodeQuery = usePostcodeQuery(value);

  return (
    <TextField
      name={name}
      label={t("common.postcode")}
      inputMode="numeric"
      autoComplete="postal-code"
      suffix={postcodeQuery.data?.city}
      {...fieldProps}
    />
  );
}
