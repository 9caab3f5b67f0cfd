import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Illustration } from "@/components/illustrations/illustration";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { spacing, type TextVariant } from "@/constants/theme";
import { openAnimalEditor } from "@/hooks/animals/animal-navigation";
import { usePhotoHeaderHeight } from "@/hooks/media/use-photo-header";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useTheme } from "@/hooks/use-theme";
import { acceptsRecords, getAnimalIllustration, getAnimalSpeciesName } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatAge } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";

import { AnimalName } from "./animal-name";

function getNameVariant({ length }: string): TextVariant {
  if (length <= 16) return "pageTitle";
  return length <= 36 ? "detailTitle" : "title";
}

/** The photos and the headline. It belongs in a parent with the gutter, which the photos cover. */
export function AnimalHero({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { birthDate, birthDatePrecision } = animal;

  return (
    <>
      {animal.photoIds.length > 0 ? (
        <View style={styles.photos}>
          <PhotoCarousel
            mediaIds={animal.photoIds}
            illustration={getAnimalIllustration(animal)}
            isFaded
          />
        </View>
      ) : (
        <PhotoPlaceholder animal={animal} />
      )}
      <View accessible role="heading">
        <AnimalName animal={animal} variant={getNameVariant(animal.name)} lineCount={6} />
        <AppText color="textSecondary">
          {joinDetails(
            getAnimalSpeciesName(animal),
            animal.morph,
            birthDate && formatAge(birthDate, birthDatePrecision),
          )}
        </AppText>
      </View>
    </>
  );
}

function PhotoPlaceholder({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // On a narrow screen, the drawing does not fit between the header's buttons.
  const headerOverlap = useIsNarrowScreen() ? spacing.sm : spacing.xl;
  const paddingTop = usePhotoHeaderHeight() - headerOverlap;

  return (
    <View style={[styles.placeholder, { paddingTop, backgroundColor: colors.surfaceMuted }]}>
      <Illustration name={getAnimalIllustration(animal)} size={184} />
      {acceptsRecords(animal) && (
        <Button
          isCompact
          variant="secondary"
          icon="camera-plus-outline"
          label={t("media.picker.title")}
          onPress={() => openAnimalEditor(animal.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xl },
  placeholder: {
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: -spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
