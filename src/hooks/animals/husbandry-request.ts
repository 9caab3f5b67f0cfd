import { updateHusbandry, type AnimalProfile, type UpdateHusbandryRequest } from "@/api/generated";
import { i18n } from "@/i18n";
import { createRouteRequest } from "@/state/route-request";
import { showToast } from "@/state/toast";

import { syncAnimals } from "./animal-sync";

export type HusbandryInput = {
  field: "feedingIntervalDays" | "enclosure";
  animals: AnimalProfile[];
};

/** Edits one field of several animals. Resolves to `true` once it is saved. */
export const husbandryRequest = createRouteRequest<HusbandryInput, true>("/half-sheets/husbandry");

export async function saveHusbandry(body: UpdateHusbandryRequest): Promise<void> {
  await updateHusbandry({ body });
  await syncAnimals();
  showToast(i18n.t("animals.selection.saved", { count: body.animalIds.length }));
}
