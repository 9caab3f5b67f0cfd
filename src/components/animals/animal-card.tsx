import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useTheme } from "@/hooks/use-theme";
import { getAnimalIllustration, getAnimalSpeciesName } from "@/utils/animal";
import { getAnimalStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalName } from "./animal-name";
import { AnimalPressable } from "./animal-pressable";

const CAPTION_COLOR = "#241A10";
const FADE_COLORS = [
  `${CAPTION_COLOR}00`,
  `${CAPTION_COLOR}33`,
  `${CAPTION_COLOR}B3`,
  CAPTION_COLOR,
] as const;
/** The screen width that each character of a name needs to fit a card in the title face. */
const SCREEN_WIDTH_PER_CHARACTER = 43;

export function AnimalCard({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { colors } = useTheme();
  // At large font scales, a card is as wide as the screen.
  const aspectRatio = useIsLargeText() ? 1 : 4 / 5;
  const isNarrowScreen = useIsNarrowScreen();
  const status = getAnimalStatus(animal);
  const [photoId] = animal.photoIds;
  const isNameLong = animal.name.length * SCREEN_WIDTH_PER_CHARACTER > useWindowDimensions().width;
  const textColor = photoId ? "onPhoto" : "text";

  return (
    <AnimalPressable
      animal={animal}
      style={[
        styles.card,
        { aspectRatio, backgroundColor: photoId ? CAPTION_COLOR : colors.surfaceMuted },
      ]}
    >
      <View style={styles.picture}>
        <Photo
          mediaId={photoId}
          illustration={getAnimalIllustration(animal)}
          style={StyleSheet.absoluteFill}
        />
        {!!photoId && <LinearGradient colors={FADE_COLORS} style={styles.fade} />}
        {status && (
          <Pill
            label={status.label}
            icon={isNarrowScreen && status.tone === "danger" ? undefined : status.icon}
            tone={status.tone === "neutral" ? "onPhoto" : status.tone}
          />
        )}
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
    </AnimalPressable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel, overflow: "hidden" },
  // Filling the whole card would cut 40% off the width of a 4:3 photo, and with it most heads.
  picture: { flex: 1, padding: 10, marginBottom: -spacing.md },
  // It ends below the photo, so that rounding leaves no line between the two.
  fade: { position: "absolute", left: 0, right: 0, bottom: -1, height: 56 },
  caption: { paddingHorizontal: spacing.rowInset, paddingBottom: spacing.md },
});
