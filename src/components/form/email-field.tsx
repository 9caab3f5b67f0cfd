import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";

export function EmailField(props: Partial<ComponentProps<typeof TextField>>): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      name="email"
      label={t("common.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
