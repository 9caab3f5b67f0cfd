import type { OwnAnimal } from "@/utils/animal";

import { createRouteRequest } from "./route-request";

type AnimalPickerOptions = {
  title: string;
  /** Without it, every animal is offered, archived ones included. */
  filter?: (animal: OwnAnimal) => boolean;
  /** These animals are listed first. */
  preferredIds?: string[];
  emptyMessage?: string;
};

export const animalPickerRequest = createRouteRequest<AnimalPickerOptions, OwnAnimal>(
  "/sheets/animal-picker",
);

/** Resolves to the selected animal, or to `null` if the picker was dismissed. */
export function openAnimalPicker(options: AnimalPickerOptions): Promise<OwnAnimal | null> {
  return animalPickerRequest.open(options);
}
