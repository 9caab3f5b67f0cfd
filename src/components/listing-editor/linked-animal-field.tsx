import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import { AnimalSelectBox } from "@/components/pedigree/animal-select-box";
import { useLinkedAnimal } from "@/hooks/listing-editor/use-linked-animal";
import { useFormField } from "@/hooks/use-form-field";

/** Renders nothing for a seller without animal profiles. */
export function LinkedAnimalField({
  savedListing,
}: {
  savedListing?: ListingDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const { error, setValue } = useFormField<string | null>("animalId");
  const { hasAnimals, linkedAnimal, selectAnimal } = useLinkedAnimal(savedListing);
  const label = t("listingEditor.profile.label");

  if (!hasAnimals && !error) return null;

  return (
    <FieldFrame
      label={label}
      hint={t(linkedAnimal ? "listingEditor.profile.linkedHint" : "listingEditor.profile.hint")}
      error={error}
    >
      <AnimalSelectBox
        label={label}
        animal={linkedAnimal}
        placeholder={t("listingEditor.profile.select")}
        hasError={!!error}
        onPress={selectAnimal}
        onClear={() => setValue(null)}
      />
    </FieldFrame>
  );
}
