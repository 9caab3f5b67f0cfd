import type { ComponentProps, ReactElement } from "react";

import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { SelectBox } from "@/components/ui/select-box";
import type { OwnAnimal } from "@/utils/animal";
import { formatMorphAndYear } from "@/utils/pedigree";

type AnimalSelectBoxProps = Omit<ComponentProps<typeof SelectBox>, "value"> & {
  animal: OwnAnimal | undefined;
};

export function AnimalSelectBox({
  animal,
  icon = "turtle",
  ...boxProps
}: AnimalSelectBoxProps): ReactElement {
  if (!animal) return <SelectBox {...boxProps} icon={icon} value={null} />;

  return (
    <SelectBox
      {...boxProps}
      value={animal.name}
      subtitle={formatMorphAndYear(animal)}
      leading={<AnimalThumbnail animal={animal} />}
    />
  );
}
