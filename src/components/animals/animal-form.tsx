import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sex } from "@/api/generated";
import { BirthDateField } from "@/components/form/birth-date-field";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { SegmentedField } from "@/components/form/segmented-field";
import { TextField } from "@/components/form/text-field";
import { PhotosField } from "@/components/media/photos-field";
import { SpeciesField } from "@/components/species/species-field";
import { MAX_ANIMAL_PHOTO_COUNT } from "@/hooks/animals/animal-form-values";
import { useAnimalForm, type AnimalFormOptions } from "@/hooks/animals/use-animal-form";
import { getToday } from "@/utils/calendar-date";

import { CertificateNumberField, MarkingField, OriginField } from "./document-fields";
import { BrumationField, EnclosureField, FeedingIntervalField } from "./husbandry-fields";

export function AnimalForm({ animal, template }: AnimalFormOptions): ReactElement {
  const { t } = useTranslation();
  const form = useAnimalForm({ animal, template });

  return (
    <FormScreen
      form={form}
      title={t(animal ? "animals.form.editTitle" : "animals.form.newTitle")}
      subtitle={animal ? undefined : t("animals.form.requiredHint")}
      backIcon="close"
    >
      <FormSection>
        <PhotosField
          name="photos"
          purpose="animal"
          label={t("media.photos")}
          limit={MAX_ANIMAL_PHOTO_COUNT}
        />
        <TextField
          name="name"
          label={t("animals.fields.name")}
          placeholder={t("animals.form.namePlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SpeciesField name="species" label={t("species.label")} isTypedNameAllowed />
      </FormSection>
      <FormSection title={t("animals.sections.profile")}>
        <TextField
          name="subspecies"
          label={t("animals.fields.subspecies")}
          placeholder={t("animals.form.optional")}
          autoCapitalize="none"
          returnKeyType="next"
          autoCorrect={false}
        />
        <TextField
          name="morph"
          label={t("animals.fields.morph")}
          placeholder={t("animals.form.morphPlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SegmentedField
          name="sex"
          label={t("animals.fields.sex")}
          options={Object.values(Sex).map((value) => ({ value, label: t(`common.sex.${value}`) }))}
        />
        <BirthDateField name="birthDate" label={t("animals.fields.birthDate")} />
      </FormSection>
      <FormSection
        title={t("animals.sections.husbandry")}
        description={t("animals.form.husbandryHint")}
      >
        <EnclosureField />
        <FeedingIntervalField />
        <BrumationField />
      </FormSection>
      <FormSection
        title={t("animals.sections.documents")}
        description={t("animals.form.documentsHint")}
      >
        <OriginField isClearable />
        <DateField
          name="acquisitionDate"
          label={t("animals.fields.acquisitionDate")}
          maximumDate={getToday()}
          isClearable
        />
        <MarkingField />
        <CertificateNumberField />
      </FormSection>
    </FormScreen>
  );
}
