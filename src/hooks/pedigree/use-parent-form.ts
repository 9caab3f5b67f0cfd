import Joi from "joi";
import { useTranslation } from "react-i18next";

import { updateAnimal, type AnimalProfile } from "@/api/generated";
import { refreshAnimalQueries } from "@/hooks/animals/animal-cache";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { PARENT_FIELDS, type ParentRole } from "@/utils/pedigree";
import { createRequiredTextSchema } from "@/utils/validation";

const MAX_NAME_LENGTH = 100;

export const PARENT_SOURCES = ["own", "external"] as const;

type ParentFormValues = {
  source: (typeof PARENT_SOURCES)[number];
  parentId: string | null;
  externalName: string;
};

const parentSchema = Joi.object({
  parentId: Joi.when("source", { is: "own", then: Joi.string() }),
  externalName: Joi.when("source", {
    is: "external",
    then: createRequiredTextSchema(MAX_NAME_LENGTH),
  }),
});

type ParentFormResult = {
  form: Form<ParentFormValues>;
  hasParent: boolean;
  removeParent: () => Promise<void>;
};

export function useParentForm(child: AnimalProfile, role: ParentRole): ParentFormResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { idField, nameField } = PARENT_FIELDS[role];

  async function saveParent(parentId: string | null, externalName: string | null): Promise<void> {
    await updateAnimal({
      path: { animal_id: child.id },
      body: { [idField]: parentId, [nameField]: externalName },
    });
    await refreshAnimalQueries();
    showToast(t("pedigree.parent.saved"));
    goBack();
  }

  const form = useForm<ParentFormValues>({
    initialValues: {
      source: child[nameField] ? "external" : "own",
      parentId: child[idField],
      externalName: child[nameField] ?? "",
    },
    schema: parentSchema,
    // The server reports a parent that is too young at the child's birth date.
    fieldAliases: { [idField]: "parentId", birthDate: "parentId", [nameField]: "externalName" },
    onSubmit: ({ source, parentId, externalName }) =>
      source === "own" ? saveParent(parentId, null) : saveParent(null, externalName),
  });

  return {
    form,
    hasParent: !!(child[idField] ?? child[nameField]),
    removeParent: () => form.runAction(() => saveParent(null, null)),
  };
}
