import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SpeciesSummary } from "@/api/generated";
import { SelectBox } from "@/components/ui/select-box";
import { openSpeciesPicker, type SpeciesSelection } from "@/state/species-picker";
import { getSpeciesName } from "@/utils/species";

import { ScientificName } from "./scientific-name";
import { SpeciesThumbnail } from "./species-thumbnail";

type SpeciesSelectBoxProps = {
  value: SpeciesSelection | null;
  label?: string;
  placeholder?: string;
  hasError?: boolean;
  disabled?: boolean;
  onChange: (species: SpeciesSummary) => void;
  /** Lets the picker accept the typed name of a species that the table lacks. */
  onTypedName?: (name: string) => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
};

export function SpeciesSelectBox({
  value,
  label,
  placeholder,
  onChange,
  onTypedName,
  ...boxProps
}: SpeciesSelectBoxProps): ReactElement {
  const { t } = useTranslation();
  const typedName = typeof value === "string" ? value : null;
  const species = typeof value === "string" ? null : value;

  async function selectSpecies(): Promise<void> {
    const selection = await openSpeciesPicker({ isTypedNameAllowed: !!onTypedName });
    if (typeof selection === "string") onTypedName?.(selection);
    else if (selection) onChange(selection);
  }

  return (
    <SelectBox
      {...boxProps}
      label={label ?? t("species.label")}
      placeholder={placeholder ?? t("species.select")}
      value={species ? getSpeciesName(species) : typedName}
      subtitle={species && <ScientificName name={species.scientificName} />}
      leading={species && <SpeciesThumbnail species={species} />}
      onPress={selectSpecies}
    />
  );
}
