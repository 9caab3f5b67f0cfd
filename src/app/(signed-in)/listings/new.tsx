import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalListingScreen } from "@/components/listing-editor/animal-listing-screen";
import { ListingForm } from "@/components/listing-editor/listing-form";

export default function NewListingRoute(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return animalId ? <AnimalListingScreen animalId={animalId} /> : <ListingForm />;
}
