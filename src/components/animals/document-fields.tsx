import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalOrigin } from "@/api/generated";
import { ChipsField } from "@/components/form/chips-field";
import { TextField } from "@/components/form/text-field";

export function OriginField({ isClearable }: { isClearable?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipsField
      name="origin"
      label={t("animals.fields.origin")}
      options={Object.values(AnimalOrigin).map((value) => ({
        value,
        label: t(`animals.origins.${value}`),
      }))}
      isClearable={isClearable}
    />
  );
}

export function MarkingField(): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      name="marking"
      label={t("animals.fields.marking")}
      placeholder={t("animals.form.markingPlaceholder")}
      autoCorrect={false}
    />
  );
}

export function CertificateNumberField(): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      name="certificateNumber"
      label={t("animals.fields.certificateNumber")}
      placeholder={t("animals.form.certificatePlaceholder")}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
