import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListedAnimal } from "@/api/generated";
import { AnimalFallback } from "@/components/animals/animal-fallback";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonForm } from "@/components/ui/skeleton-form";
import { useAnimal } from "@/hooks/animals/use-animals";
import { useListedAnimals } from "@/hooks/listing-editor/use-listed-animals";
import { getAnimalIllustration, type OwnAnimal } from "@/utils/animal";

import { EditListingScreen } from "./edit-listing-screen";
import { ListingForm } from "./listing-form";

/** Starts a listing from an animal's profile, or leads to the animal's open listing. */
export function AnimalListingScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const animal = useAnimal(animalId);
  const { data: listedAnimals = [], isFetchedAfterMount } = useListedAnimals();
  if (animal && isFetchedAfterMount) {
    return <AnimalListing animal={animal} listedAnimals={listedAnimals} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t("listingEditor.newTitle")} backIcon="close" />
      <ScrollContent>{animal ? <SkeletonForm /> : <AnimalFallback />}</ScrollContent>
    </Screen>
  );
}

type AnimalListingProps = { animal: OwnAnimal; listedAnimals: ListedAnimal[] };

function AnimalListing({ animal, listedAnimals }: AnimalListingProps): ReactElement {
  const { t } = useTranslation();
  // Read once, so that the draft which the form saves does not replace the form.
  const [openListing] = useState(() =>
    listedAnimals.find(({ animalId }) => animalId === animal.id),
  );

  if (!openListing) return <ListingForm animal={animal} />;
  if (openListing.status === "draft")
    return <EditListingScreen listingId={openListing.listingId} />;

  return (
    <Screen>
      <ScreenHeader title={t("listingEditor.newTitle")} backIcon="close" />
      <ScrollContent>
        <EmptyState
          illustration={getAnimalIllustration(animal)}
          title={t("listingEditor.profile.listedTitle", { name: animal.name })}
          message={t("listingEditor.profile.listedMessage")}
          action={{
            label: t("listingEditor.published.view"),
            onPress: () =>
              router.replace({ pathname: "/listings/[id]", params: { id: openListing.listingId } }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
