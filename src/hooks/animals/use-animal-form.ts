import { router } from "expo-router";

import { getErrorCode } from "@/api/errors";
import { createAnimal, updateAnimal, type AnimalProfile } from "@/api/generated";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";

import { refreshAnimalQueries } from "./animal-cache";
import {
  convertToFormValues,
  convertToRequest,
  createAnimalSchema,
  createValuesFromTemplate,
  type AnimalFormValues,
} from "./animal-form-values";
import { syncAnimals } from "./animal-sync";

export type AnimalFormOptions = {
  /** The animal to edit. Without it, the form adds one. */
  animal?: AnimalProfile;
  /** Prefills a new animal. */
  template?: AnimalProfile;
};

export function useAnimalForm({ animal, template }: AnimalFormOptions): Form<AnimalFormValues> {
  const goBack = useGoBack();
  const replaceRoute = useFocusGuard(router.replace);
  const { sendCreate } = useCreateRequest();

  async function saveNewAnimal(values: AnimalFormValues): Promise<void> {
    const content = convertToRequest(values);
    const { data } = await sendCreate({
      content,
      create: (body) => createAnimal({ body }),
      update: ({ id }) => updateAnimal({ path: { animal_id: id }, body: content }),
    }).catch((error: unknown) => {
      if (getErrorCode(error) === "animal_limit_reached") showUpgradePrompt("animals");
      throw error;
    });
    await syncAnimals();
    replaceRoute(`/animals/${data.id}`);
  }

  async function saveChanges(animalId: string, values: AnimalFormValues): Promise<void> {
    await updateAnimal({ path: { animal_id: animalId }, body: convertToRequest(values) });
    await refreshAnimalQueries();
    goBack();
  }

  return useForm({
    initialValues: animal ? convertToFormValues(animal) : createValuesFromTemplate(template),
    schema: createAnimalSchema(animal),
    fieldAliases: { speciesId: "species", customSpeciesName: "species", photoIds: "photos" },
    onSubmit: (values) => (animal ? saveChanges(animal.id, values) : saveNewAnimal(values)),
  });
}
