import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { openAnimal, openRecordKinds } from "@/hooks/animals/animal-navigation";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useTheme } from "@/hooks/use-theme";
import { acceptsRecords, getAnimalIllustration, getAnimalSpeciesName } from "@/utils/animal";
import { describeAnimal, getAnimalStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalName } from "./animal-name";

const SCRIM_COLORS = ["#14100B00", "#14100B33", "#14100BA8", "#14100BE6"] as const;
/** The screen width that each character of a name needs to fit a card in the title face. */
const SCREEN_WIDTH_PER_CHARACTER = 43;

export function AnimalCard({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { colors } = useTheme();
  // At large font scales, a card is as wide as the screen.
  const aspectRatio = useIsLargeText() ? 4 / 3 : 4 / 5;
  const status = getAnimalStatus(animal);
  const [photoId] = animal.photoIds;
  const isNameLong = animal.name.length * SCREEN_WIDTH_PER_CHARACTER > useWindowDimensions().width;
  const textColor = photoId ? "onPhoto" : "text";

  return (
    <AppPressable
      aria-label={describeAnimal(animal)}
      onPress={() => openAnimal(animal.id)}
      onLongPress={acceptsRecords(animal) ? () => openRecordKinds(animal.id) : undefined}
      style={[styles.card, { aspectRatio, backgroundColor: colors.surfaceMuted }]}
    >
      <Photo
        mediaId={photoId}
        illustration={getAnimalIllustration(animal)}
        style={[StyleSheet.absoluteFill, !photoId && styles.illustration]}
      />
      <View style={styles.status}>
        {status && <Pill {...status} tone={status.tone === "neutral" ? "onPhoto" : status.tone} />}
      </View>
      <View style={styles.caption}>
        {!!photoId && (
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={[0, 0.25, 0.55, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <AnimalName
          animal={animal}
          variant={isNameLong ? "bodyStrong" : "title"}
          lineCount={isNameLong ? 2 : 1}
          color={textColor}
        />
        <AppText variant="secondary" color={textColor} numberOfLines={1}>
          {getAnimalSpeciesName(animal)}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "space-between",
    borderRadius: radii.panel,
    overflow: "hidden",
  },
  illustration: { bottom: spacing.xl },
  status: { padding: 10 },
  caption: {
    paddingHorizontal: spacing.rowInset,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.md,
  },
});
