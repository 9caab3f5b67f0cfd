import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sex, type Protection } from "@/api/generated";
import { BirthDateField } from "@/components/form/birth-date-field";
import { FormSection } from "@/components/form/form-section";
import { SegmentedField } from "@/components/form/segmented-field";
import { TextField } from "@/components/form/text-field";
import { ProtectionNotice } from "@/components/listings/protection-notice";
import { SpeciesField } from "@/components/species/species-field";

import { CertificateField } from "./certificate-field";

export function AnimalSection({ protection }: { protection: Protection | null }): ReactElement {
  const { t } = useTranslation();

  return (
    <FormSection title={t("listingEditor.animal.section")}>
      <SpeciesField name="species" label={t("species.label")} />
      {protection && <ProtectionNotice protection={protection} />}
      <TextField
        name="subspecies"
        label={t("listingEditor.animal.subspecies")}
        placeholder={t("listingEditor.optional")}
        returnKeyType="next"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="morph"
        label={t("listingEditor.animal.morph")}
        placeholder={t("listingEditor.optional")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CertificateField isRequired={protection?.isCertificateRequired ?? false} />
      <SegmentedField
        name="sex"
        label={t("listingEditor.animal.sex")}
        hint={t("listingEditor.animal.sexHint")}
        options={Object.values(Sex).map((value) => ({ value, label: t(`common.sex.${value}`) }))}
      />
      <BirthDateField
        name="birthDate"
        label={t("listingEditor.animal.birthDate")}
        hint={t("listingEditor.animal.birthDateHint")}
      />
    </FormSection>
  );
}
