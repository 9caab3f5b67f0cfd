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

const CAPTION_COLOR = "#241A10";
const FADE_COLORS = [
  `${CAPTION_COLOR}00`,
  `${CAPTION_COLOR}33`,
  `${CAPTION_COLOR}B3`,
  CAPTION_COLOR,
  CAPTION_COLOR,
] as const;
/** The screen width that each character of a name needs to fit a card in the title face. */
const SCREEN_WIDTH_PER_CHARACTER = 43;

export function AnimalCard({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { colors } = useTheme();
  // At large font scales, a card is as wide as the screen.
  const aspectRatio = useIsLargeText() ? 1 : 4 / 5;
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
      <Photo mediaId={photoId} illustration={getAnimalIllustration(animal)} style={styles.photo} />
      {!!photoId && (
        <LinearGradient
          colors={FADE_COLORS}
          locations={[0, 0.18, 0.38, 0.52, 1]}
          style={styles.fade}
        />
      )}
      <View style={styles.status}>
        {status && <Pill {...status} tone={status.tone === "neutral" ? "onPhoto" : status.tone} />}
      </View>
      <View style={styles.caption}>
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
  // Filling the whole card would cut 40% off the width of a 4:3 photo, and with it most heads.
  photo: { position: "absolute", top: 0, width: "100%", height: "79%" },
  fade: { position: "absolute", bottom: 0, width: "100%", height: "45%" },
  status: { padding: 10 },
  caption: {
    paddingHorizontal: spacing.rowInset,
    paddingBottom: spacing.md,
  },
});
