import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { spacing } from "@/constants/theme";
import type { AnimalFilter } from "@/hooks/animals/use-animal-filter";

export function EnclosureChips({ filter }: { filter: AnimalFilter }): ReactNode {
  const { t } = useTranslation();
  if (filter.enclosures.length === 0) return null;

  return (
    <ChipRow style={styles.chips}>
      {[null, ...filter.enclosures].map((enclosure) => (
        <Chip
          key={enclosure ?? ""}
          label={enclosure ?? t("animals.list.allEnclosures")}
          isSelected={enclosure === filter.enclosure}
          onPress={() => filter.setEnclosure(enclosure)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -spacing.xs },
});
