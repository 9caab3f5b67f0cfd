import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sex } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import { SegmentedField } from "@/components/form/segmented-field";
import { SpeciesSelectBox } from "@/components/species/species-select-box";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import type { FilterFormValues } from "@/utils/listing-filter-form";
import {
  ANIMAL_CATEGORIES,
  selectAnimalCategory,
  selectSpecies,
  type AnimalCategory,
} from "@/utils/listing-filters";

export function AnimalFilterFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FilterFormValues>();

  const toggleCategory = (category: AnimalCategory) =>
    setValues(selectAnimalCategory(values, category === values.animalCategory ? null : category));

  return (
    <>
      <FieldFrame label={t("market.filter.animalCategory")}>
        <ChipRow>
          {ANIMAL_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`market.animalCategories.${category}`)}
              isSelected={category === values.animalCategory}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </ChipRow>
        <SpeciesSelectBox
          label={t("market.filter.species")}
          placeholder={t("market.filter.anySpecies")}
          value={values.species}
          onChange={(species) =>
            setValues((currentValues) => selectSpecies(currentValues, species))
          }
          onClear={() => setValues(selectSpecies(values, null))}
        />
      </FieldFrame>
      <SegmentedField
        name="sex"
        label={t("market.filter.sex")}
        options={[
          { value: null, label: t("market.filter.anySex") },
          ...Object.values(Sex).map((value) => ({ value, label: t(`common.sex.${value}`) })),
        ]}
      />
    </>
  );
}
