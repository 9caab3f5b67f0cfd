import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalFallback } from "@/components/animals/animal-fallback";
import { FieldFrame } from "@/components/form/field-frame";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { useAnimal, useAnimals } from "@/hooks/animals/use-animals";
import { PARENT_SOURCES, useParentForm } from "@/hooks/pedigree/use-parent-form";
import { useFormField } from "@/hooks/use-form-field";
import { openAnimalPicker } from "@/state/animal-picker";
import type { OwnAnimal } from "@/utils/animal";
import { PARENT_FIELDS, type ParentRole } from "@/utils/pedigree";

import { AnimalSelectBox } from "./animal-select-box";

type ParentSheetProps = { animalId: string; parentRole: ParentRole };
type ParentFormProps = { child: OwnAnimal; parentRole: ParentRole };

/** Sets the father or the mother of an animal, as an own animal or an external name. */
export function ParentSheet({ animalId, parentRole }: ParentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { animal } = useAnimal(animalId);
  if (animal) return <ParentForm child={animal} parentRole={parentRole} />;

  return (
    <Sheet title={t(`pedigree.roles.${parentRole}`)}>
      <AnimalFallback skeleton={<SkeletonList />} />
    </Sheet>
  );
}

function ParentForm({ child, parentRole }: ParentFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, hasParent, removeParent } = useParentForm(child, parentRole);

  return (
    <FormSheet
      form={form}
      title={t(`pedigree.relations.${parentRole}`, { name: child.name })}
      headerAction={
        hasParent ? { label: t("pedigree.parent.remove"), onPress: removeParent } : undefined
      }
    >
      {child[`${parentRole}Snapshot`]?.isExternal === false && (
        <Notice tone="accent" message={t("transfers.snapshotWarning")} />
      )}
      <SegmentedControl
        label={t("pedigree.parent.source")}
        options={PARENT_SOURCES.map((value) => ({ value, label: t(`pedigree.parent.${value}`) }))}
        value={form.values.source}
        onChange={(source) => void form.setFieldValue("source", source)}
      />
      {form.values.source === "own" ? (
        <OwnParentField child={child} parentRole={parentRole} />
      ) : (
        <TextField
          name="externalName"
          label={t("pedigree.parent.name")}
          placeholder={t("pedigree.parent.namePlaceholder")}
          hint={t("pedigree.parent.nameHint")}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      )}
    </FormSheet>
  );
}

function OwnParentField({ child, parentRole }: ParentFormProps): ReactElement {
  const { t } = useTranslation();
  const { animals = [] } = useAnimals();
  const { value, error, setValue } = useFormField<string | null>("parentId");
  const label = t("pedigree.parent.animal");

  async function selectParent(): Promise<void> {
    const parent = await openAnimalPicker({
      title: t(`pedigree.relations.${parentRole}`, { name: child.name }),
      filter: ({ id, sex }) =>
        id !== child.id && (sex === "unknown" || sex === PARENT_FIELDS[parentRole].sex),
      preferredIds: animals
        .filter(({ speciesId }) => speciesId === child.speciesId)
        .map(({ id }) => id),
      emptyMessage: t("pedigree.parent.noCandidates"),
    });
    if (parent) setValue(parent.id);
  }

  return (
    <FieldFrame label={label} hint={t("pedigree.parent.animalHint")} error={error}>
      <AnimalSelectBox
        label={label}
        animal={animals.find(({ id }) => id === value)}
        placeholder={t("pedigree.parent.selectAnimal")}
        hasError={!!error}
        onPress={selectParent}
      />
    </FieldFrame>
  );
}
