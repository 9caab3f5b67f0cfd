import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { getAnimalSpeciesName } from "@/utils/animal";
import { type AnimalStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { joinDetails } from "@/utils/join-text";

import { AnimalName } from "./animal-name";
import { AnimalPressable } from "./animal-pressable";
import { AnimalThumbnail } from "./animal-thumbnail";

type AnimalRowProps = {
  animal: ScheduledAnimal;
  status?: AnimalStatus | null;
  /** Replaces the species, enclosure and morph. */
  subtitle?: ReactNode;
};

export function AnimalRow({ animal, status, subtitle }: AnimalRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isPillBelowName = useIsNarrowScreen() || isLargeText;
  const pill = status && <Pill {...status} />;

  return (
    <AnimalPressable animal={animal} style={styles.row}>
      <AnimalThumbnail animal={animal} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <View style={styles.text}>
            <AnimalName animal={animal} />
          </View>
          {!isPillBelowName && pill}
        </View>
        <AppText variant="secondary" numberOfLines={isLargeText ? 2 : 1}>
          {subtitle ?? joinDetails(getAnimalSpeciesName(animal), animal.enclosure, animal.morph)}
        </AppText>
        {isPillBelowName && pill}
      </View>
    </AnimalPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
