import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";

export function PartyFields({ party }: { party: "seller" | "buyer" }): ReactElement {
  const { t } = useTranslation();
  // Autofill would offer the user's own name and address as the buyer's.
  const hasAutofill = party === "seller";

  return (
    <>
      <TextField
        name={`${party}.name`}
        label={t(`proofs.${party}.name`)}
        autoCapitalize="words"
        autoComplete={hasAutofill ? "name" : "off"}
        autoCorrect={false}
        returnKeyType="next"
      />
      <TextField
        name={`${party}.address`}
        label={t(`proofs.${party}.address`)}
        placeholder={t("proofs.form.addressPlaceholder")}
        autoCapitalize="words"
        autoComplete={hasAutofill ? "street-address" : "off"}
        autoCorrect={false}
        multiline
      />
    </>
  );
}
