import { useTranslation } from "react-i18next";

import { createSpecies, updateSpecies, type ManagedSpecies } from "@/api/generated";
import { refreshAfterModeration } from "@/hooks/moderation/moderation-cache";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

import {
  convertToContent,
  convertToFormValues,
  createNewSpeciesValues,
  speciesSchema,
  type SpeciesFormValues,
} from "./species-form-values";

/** Without `species`, the form adds one, which resolves the keepers' request `requestedName`. */
export type SpeciesFormOptions = { species?: ManagedSpecies; requestedName?: string };

function isTradeNewlyRestricted(species: ManagedSpecies, values: SpeciesFormValues): boolean {
  const isNewlyProhibited = !species.tradeProhibitionBasis && !!values.tradeProhibitionBasis;
  return isNewlyProhibited || (species.euAnnex !== "A" && values.euAnnex === "A");
}

export function useSpeciesForm({
  species,
  requestedName,
}: SpeciesFormOptions): Form<SpeciesFormValues> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();

  const confirmRestriction = () =>
    dialogs.confirm({
      title: t("speciesModeration.restriction.title"),
      message: t("speciesModeration.restriction.message"),
      confirmLabel: t("speciesModeration.restriction.confirm"),
      isDestructive: true,
    });

  return useForm<SpeciesFormValues>({
    initialValues: species ? convertToFormValues(species) : createNewSpeciesValues(requestedName),
    schema: speciesSchema,
    onSubmit: async (values) => {
      if (!values.group) return false;
      const content = convertToContent(values, values.group);
      const update = ({ id }: ManagedSpecies) =>
        updateSpecies({ path: { species_id: id }, body: content });
      if (species) {
        if (isTradeNewlyRestricted(species, values) && !(await confirmRestriction())) return false;
        await update(species);
      } else {
        await sendCreate({
          content,
          create: (body) => createSpecies({ body: { ...body, requestedName } }),
          update,
        });
      }
      refreshAfterModeration();
      showToast(t("speciesModeration.saved"));
      goBack();
      return true;
    },
  });
}
