import type { ReactElement } from "react";

import { FieldFrame } from "@/components/form/field-frame";
import { SuggestionChips } from "@/components/form/suggestion-chips";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useFormField } from "@/hooks/use-form-field";
import { openAnimalPicker } from "@/state/animal-picker";
import type { OwnAnimal } from "@/utils/animal";

import { AnimalSelectBox } from "./animal-select-box";

/** Among more candidates, the picker's search is faster than a row of chips. */
const MAX_SUGGESTION_COUNT = 10;

export type ParentFieldProps = {
  name: string;
  /** The accessible name, and the title of the picker. */
  label: string;
  placeholder: string;
  sex: "male" | "female";
  excludedId: string | null;
  /** Selects the animals of `sex` that are suggested, and listed first in the picker. */
  isLikely: (animal: OwnAnimal) => boolean;
  emptyMessage: string;
};

/** The id of an own animal that has `sex` or is unsexed. */
export function ParentField({
  name,
  label,
  placeholder,
  sex,
  excludedId,
  isLikely,
  emptyMessage,
}: ParentFieldProps): ReactElement {
  const { animals = [] } = useAnimals();
  const { value, error, setValue } = useFormField<string | null>(name);
  const findAnimal = (animalId: string | null) => animals.find(({ id }) => id === animalId);
  const parent = findAnimal(value);
  const likelyIds = animals
    .filter((animal) => animal.sex === sex && animal.id !== excludedId && isLikely(animal))
    .map(({ id }) => id);

  async function selectParent(): Promise<void> {
    const selectedAnimal = await openAnimalPicker({
      title: label,
      filter: (animal) => animal.id !== excludedId && [sex, "unknown"].includes(animal.sex),
      preferredIds: likelyIds,
      emptyMessage,
    });
    if (selectedAnimal) setValue(selectedAnimal.id);
  }

  return (
    <>
      <FieldFrame error={error}>
        <AnimalSelectBox
          label={label}
          animal={parent}
          icon={`gender-${sex}`}
          placeholder={placeholder}
          hasError={!!error}
          onPress={selectParent}
        />
      </FieldFrame>
      {likelyIds.length <= MAX_SUGGESTION_COUNT && !parent && (
        <SuggestionChips
          name={name}
          suggestions={likelyIds}
          formatLabel={(animalId) => findAnimal(animalId)?.name ?? ""}
        />
      )}
    </>
  );
}
