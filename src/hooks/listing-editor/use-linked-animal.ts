import { useFormikContext } from "formik";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useAccount } from "@/hooks/use-account";
import { openAnimalPicker } from "@/state/animal-picker";
import type { OwnAnimal } from "@/utils/animal";
import { listSiblings } from "@/utils/pedigree";

import { applyAnimal } from "./animal-values";
import type { ListingFormValues } from "./listing-form-values";
import { useListedAnimals } from "./use-listed-animals";

type LinkedAnimalResult = {
  hasAnimals: boolean;
  linkedAnimal: OwnAnimal | undefined;
  selectAnimal: () => Promise<void>;
};

/** Selects the form's animal profile. The copy of a linked listing opens the picker by itself. */
export function useLinkedAnimal(savedListing: ListingDetail | undefined): LinkedAnimalResult {
  const { t } = useTranslation();
  const { limits } = useAccount();
  const { values, setValues } = useFormikContext<ListingFormValues>();
  const { animals = [] } = useAnimals();
  const { data: listedAnimals = [], isFetchedAfterMount } = useListedAnimals();
  const hasOpenedPickerRef = useRef(false);

  const linkedAnimal = animals.find(({ id }) => id === values.animalId);
  const sourceAnimal = animals.find(({ id }) => id === savedListing?.ownerDetails?.sourceAnimalId);

  async function selectAnimal(): Promise<void> {
    hasOpenedPickerRef.current = true;
    const previousAnimal = linkedAnimal ?? sourceAnimal;
    const unavailableIds = new Set(
      listedAnimals
        .filter(({ listingId }) => listingId !== savedListing?.id)
        .map(({ animalId }) => animalId),
    );
    const animal = await openAnimalPicker({
      title: t(sourceAnimal ? "listingEditor.profile.copyTitle" : "listingEditor.profile.select"),
      filter: ({ id, archived }) => !archived && !unavailableIds.has(id),
      preferredIds: previousAnimal && listSiblings(previousAnimal, animals).map(({ id }) => id),
      emptyMessage: t("listingEditor.profile.noCandidates"),
    });
    if (!animal) return;
    await setValues((currentValues) =>
      applyAnimal(currentValues, { animal, previousAnimal, photoLimit: limits.photosPerListing }),
    );
  }

  const shouldOpenPicker = !!sourceAnimal && !linkedAnimal && isFetchedAfterMount;
  const openPickerOnce = useEffectEvent(() => {
    if (!hasOpenedPickerRef.current) void selectAnimal();
  });
  useEffect(() => {
    if (shouldOpenPicker) openPickerOnce();
  }, [shouldOpenPicker]);

  return { hasAnimals: animals.length > 0, linkedAnimal, selectAnimal };
}
