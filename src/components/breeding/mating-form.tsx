import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatingDetail } from "@/api/generated";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { TextField } from "@/components/form/text-field";
import { ParentField, type ParentFieldProps } from "@/components/pedigree/parent-field";
import { QueryScreen } from "@/components/ui/query-screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAnimals } from "@/hooks/animals/use-animals";
import { MAX_NOTE_LENGTH } from "@/hooks/breeding/input-limits";
import { useMating } from "@/hooks/breeding/use-breeding-queries";
import { MALE_SOURCES, useMatingForm } from "@/hooks/breeding/use-mating-form";
import { useToday } from "@/hooks/use-today";
import { haveSameSpecies } from "@/utils/animal";

export function EditMatingScreen({ matingId }: { matingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMating(matingId);
  return (
    <QueryScreen query={query} title={t("breeding.mating.edit")} backIcon="close">
      {(mating) => <MatingForm mating={mating} />}
    </QueryScreen>
  );
}

export function MatingForm({ mating }: { mating?: MatingDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useMatingForm(mating);
  const today = useToday();
  const { animals } = useAnimals();
  const { maleSource, maleId, femaleId } = form.values;

  function getParentProps(
    sex: "male" | "female",
    partnerId: string | null,
  ): Omit<ParentFieldProps, "placeholder"> {
    const partner = animals?.find(({ id }) => id === partnerId);
    return {
      name: `${sex}Id`,
      label: t(`breeding.mating.${sex}`),
      sex,
      excludedId: partnerId,
      isLikely: (animal) => !animal.archived && (!partner || haveSameSpecies(animal, partner)),
      emptyMessage: t("breeding.mating.noCandidates"),
    };
  }

  return (
    <FormScreen
      form={form}
      title={t(mating ? "breeding.mating.edit" : "breeding.mating.add")}
      backIcon="close"
    >
      <FormSection
        title={t("breeding.mating.female")}
        description={t("breeding.mating.femaleHint")}
      >
        <ParentField
          {...getParentProps("female", maleSource === "own" ? maleId : null)}
          placeholder={mating?.femaleName ?? t("breeding.mating.select.female")}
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
        {maleSource === "own" && (
          <ParentField
            {...getParentProps("male", femaleId)}
            placeholder={t("breeding.mating.select.male")}
          />
        )}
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
