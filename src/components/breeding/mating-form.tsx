import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatingDetail } from "@/api/generated";
import { DateField } from "@/components/form/date-field";
import { FieldFrame } from "@/components/form/field-frame";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { TextField } from "@/components/form/text-field";
import { AnimalSelectBox } from "@/components/pedigree/animal-select-box";
import { QueryScreen } from "@/components/ui/query-screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAnimals } from "@/hooks/animals/use-animals";
import { MAX_NOTE_LENGTH } from "@/hooks/breeding/input-limits";
import { useMating } from "@/hooks/breeding/use-breeding-queries";
import { MALE_SOURCES, useMatingForm } from "@/hooks/breeding/use-mating-form";
import { useFormField } from "@/hooks/use-form-field";
import { useToday } from "@/hooks/use-today";
import { openAnimalPicker } from "@/state/animal-picker";

export function EditMatingScreen({ matingId }: { matingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMating(matingId);
  return (
    <QueryScreen query={query} title={t("breeding.mating.edit")}>
      {(mating) => <MatingForm mating={mating} />}
    </QueryScreen>
  );
}

export function MatingForm({ mating }: { mating?: MatingDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useMatingForm(mating);
  const today = useToday();
  const { maleSource, maleId, femaleId } = form.values;

  return (
    <FormScreen
      form={form}
      title={t(mating ? "breeding.mating.edit" : "breeding.mating.add")}
      backIcon="close"
    >
      <FormSection title={t("breeding.mating.female")}>
        <ParentField
          sex="female"
          partnerId={maleId}
          placeholder={mating?.femaleName}
          hint={t("breeding.mating.femaleHint")}
        />
      </FormSection>
      <FormSection title={t("breeding.mating.male")}>
        <SegmentedControl
          label={t("breeding.mating.maleSource")}
          options={MALE_SOURCES.map((value) => ({
            value,
            label: t(`breeding.mating.maleSources.${value}`),
          }))}
          value={maleSource}
          onChange={(source) => void form.setFieldValue("maleSource", source)}
        />
        {maleSource === "own" && <ParentField sex="male" partnerId={femaleId} />}
        {maleSource === "external" && (
          <TextField
            name="externalMale"
            label={t("pedigree.parent.name")}
            placeholder={t("pedigree.parent.namePlaceholder")}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </FormSection>
      <FormSection title={t("breeding.mating.title")}>
        <DateField name="date" label={t("breeding.mating.date")} maximumDate={today} />
        <TextField
          name="note"
          label={t("breeding.form.note")}
          placeholder={t("breeding.mating.notePlaceholder")}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </FormSection>
    </FormScreen>
  );
}

type ParentFieldProps = {
  sex: "male" | "female";
  partnerId: string | null;
  placeholder?: string;
  hint?: string;
};

function ParentField({ sex, partnerId, placeholder, hint }: ParentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { animals = [] } = useAnimals();
  const { value, error, setValue } = useFormField<string | null>(`${sex}Id`);
  const title = t(`breeding.mating.select.${sex}`);

  async function selectParent(): Promise<void> {
    const partner = animals.find(({ id }) => id === partnerId);
    const parent = await openAnimalPicker({
      title,
      filter: (animal) => animal.id !== partnerId && [sex, "unknown"].includes(animal.sex),
      preferredIds: animals
        .filter((animal) => animal.sex === sex && !animal.archived)
        .filter(({ speciesId }) => !partner || speciesId === partner.speciesId)
        .map(({ id }) => id),
      emptyMessage: t("breeding.mating.noCandidates"),
    });
    if (parent) setValue(parent.id);
  }

  return (
    <FieldFrame hint={hint} error={error}>
      <AnimalSelectBox
        label={t(`breeding.mating.${sex}`)}
        animal={animals.find(({ id }) => id === value)}
        placeholder={placeholder ?? title}
        hasError={!!error}
        onPress={selectParent}
      />
    </FieldFrame>
  );
}
