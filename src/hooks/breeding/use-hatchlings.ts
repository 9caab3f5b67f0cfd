import { useQuery } from "@tanstack/react-query";
import type { Href } from "expo-router";

import type { ClutchDetail, ListedAnimal } from "@/api/generated";
import { getListingOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useListedAnimals } from "@/hooks/listing-editor/use-listed-animals";
import { useListingActions } from "@/hooks/my-listings/use-listing-actions";
import type { OwnAnimal } from "@/utils/animal";

export type Hatchling = {
  animal: OwnAnimal;
  listing: ListedAnimal | undefined;
  isPublished: boolean;
};

type HatchlingsResult = {
  hatchlings: Hatchling[];
  canList: boolean;
  hasListedSibling: boolean;
  isCopying: boolean;
  listNextHatchling: () => void;
};

/** The profiles of a clutch with their open listings. `navigate` opens the listing editor. */
export function useHatchlings(
  clutch: ClutchDetail,
  navigate: (href: Href) => void,
): HatchlingsResult {
  const { animals = [] } = useAnimals();
  const { data: listedAnimals = [] } = useListedAnimals();
  const listingActions = useListingActions({
    onCopied: (id) => navigate({ pathname: "/listings/[id]/edit", params: { id } }),
  });

  const hatchlingIds = new Set(clutch.hatchlingIds);
  const hatchlings = animals
    .filter(({ id }) => hatchlingIds.has(id))
    .map((animal) => {
      const listing = listedAnimals.find(({ animalId }) => animalId === animal.id);
      return { animal, listing, isPublished: !!listing && listing.status !== "draft" };
    });
  const nextHatchling = hatchlings.find(
    ({ animal, isPublished }) => !animal.archived && !isPublished,
  );
  const templateId = hatchlings.find(({ isPublished }) => isPublished)?.listing?.listingId;
  const { data: template } = useQuery({
    ...getListingOptions({ path: { listing_id: templateId ?? "" } }),
    enabled: !!templateId && !!nextHatchling,
  });

  /** Copies a sibling's listing if there is one, so that price and description carry over. */
  function listNextHatchling(): void {
    if (!nextHatchling) return;
    if (template && !nextHatchling.listing) listingActions.runAction(template, "copy");
    else navigate({ pathname: "/listings/new", params: { animalId: nextHatchling.animal.id } });
  }

  return {
    hatchlings,
    canList: !!nextHatchling,
    hasListedSibling: !!templateId,
    isCopying: !!template && listingActions.getPendingAction(template) === "copy",
    listNextHatchling,
  };
}
