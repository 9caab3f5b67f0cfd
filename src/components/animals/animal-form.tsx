import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalOrigin, Sex, type AnimalProfile } from "@/api/generated";
import { BirthDateField } from "@/components/form/birth-date-field";
import { ChipsField } from "@/components/form/chips-field";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { SegmentedField } from "@/components/form/segmented-field";
import { SuggestionChips } from "@/components/form/suggestion-chips";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { PhotosField } from "@/components/media/photos-field";
import { SpeciesField } from "@/components/species/species-field";
import { Columns } from "@/components/ui/columns";
import { MAX_ANIMAL_PHOTO_COUNT } from "@/hooks/animals/animal-form-values";
import { useAnimalForm } from "@/hooks/animals/use-animal-form";
import { useAnimals } from "@/hooks/animals/use-animals";
import { listEnclosures } from "@/utils/animal";
import { getToday } from "@/utils/calendar-date";

/** Edits `animal`, or creates an animal without it. */
export function AnimalForm({ animal }: { animal?: AnimalProfile }): ReactElement {
  const { t } = useTranslation();
  const form = useAnimalForm(animal);
  const { animals = [] } = useAnimals();

  return (
    <FormScreen
      form={form}
      title={t(animal ? "animals.form.editTitle" : "animals.form.newTitle")}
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
        <Columns>
          <TextField
            name="subspecies"
            label={t("animals.fields.subspecies")}
            placeholder={t("animals.form.optional")}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            name="morph"
            label={t("animals.fields.morph")}
            placeholder={t("animals.form.optional")}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Columns>
        <SegmentedField
          name="sex"
          label={t("animals.fields.sex")}
          options={Object.values(Sex).map((value) => ({ value, label: t(`common.sex.${value}`) }))}
        />
        <BirthDateField name="birthDate" label={t("animals.fields.birthDate")} />
      </FormSection>
      <FormSection title={t("animals.sections.husbandry")}>
        <TextField
          name="enclosure"
          label={t("animals.fields.enclosure")}
          placeholder={t("animals.form.enclosurePlaceholder")}
        />
        <SuggestionChips name="enclosure" suggestions={listEnclosures(animals)} />
        <TextField
          name="feedingIntervalDays"
          label={t("animals.fields.feedingInterval")}
          hint={t("animals.form.intervalHint")}
          inputMode="numeric"
          suffix={t("animals.form.days")}
          isFigure
        />
        <SwitchField
          name="isBrumating"
          icon="snowflake"
          label={t("animals.status.brumating")}
          hint={t("animals.form.brumationHint")}
        />
      </FormSection>
      <FormSection
        title={t("animals.sections.documents")}
        description={t("animals.form.documentsHint")}
      >
        <ChipsField
          name="origin"
          label={t("animals.fields.origin")}
          options={Object.values(AnimalOrigin).map((value) => ({
            value,
            label: t(`animals.origins.${value}`),
          }))}
          isClearable
        />
        <DateField
          name="acquisitionDate"
          label={t("animals.fields.acquisitionDate")}
          maximumDate={getToday()}
          isClearable
        />
        <TextField
          name="marking"
          label={t("animals.fields.marking")}
          placeholder={t("animals.form.markingPlaceholder")}
          autoCorrect={false}
        />
        <TextField
          name="certificateNumber"
          label={t("animals.fields.certificateNumber")}
          placeholder={t("animals.form.certificatePlaceholder")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
    </FormScreen>
  );
}
