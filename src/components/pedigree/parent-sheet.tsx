import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AnimalProfile } from "@/api/generated";
import { AnimalSheet } from "@/components/animals/animal-sheet";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { PARENT_SOURCES, useParentForm } from "@/hooks/pedigree/use-parent-form";
import { isLikelyParent, PARENT_FIELDS, type ParentRole } from "@/utils/pedigree";

import { ParentField } from "./parent-field";

type ParentSheetProps = { animalId: string; parentRole: ParentRole };
type ParentFormProps = { child: AnimalProfile; parentRole: ParentRole };

/** Sets the father or the mother of an animal, as an own animal or an external name. */
export function ParentSheet({ animalId, parentRole }: ParentSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AnimalSheet
      animalId={animalId}
      title={t(`pedigree.roles.${parentRole}`)}
      skeleton={<SkeletonLayout rows={[{ height: 44 }, { height: 52 }, CHIP_SKELETONS]} />}
    >
      {(child) => <ParentForm child={child} parentRole={parentRole} />}
    </AnimalSheet>
  );
}

function ParentForm({ child, parentRole }: ParentFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, hasParent, removeParent } = useParentForm(child, parentRole);

  return (
    <FormSheet
      form={form}
      title={t(`pedigree.roles.${parentRole}`)}
      subtitle={t("pedigree.parent.child", { name: child.name })}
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
        <ParentField
          name="parentId"
          label={t(`pedigree.relations.${parentRole}`, { name: child.name })}
          placeholder={t("pedigree.parent.selectAnimal")}
          sex={PARENT_FIELDS[parentRole].sex}
          excludedId={child.id}
          isLikely={(animal) => isLikelyParent(animal, child)}
          emptyMessage={t("pedigree.parent.noCandidates")}
        />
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
