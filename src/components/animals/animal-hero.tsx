import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AnimalProfile } from "@/api/generated";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { getAnimalIllustration, getAnimalSpeciesName, joinDetails } from "@/utils/animal";
import { formatAge } from "@/utils/format-date";

import { AnimalName } from "./animal-name";

const MAX_LARGE_NAME_LENGTH = 16;

/** The photos and the headline. It belongs in a parent with the gutter, which the photos cover. */
export function AnimalHero({ animal }: { animal: AnimalProfile }): ReactElement {
  const { birthDate, birthDatePrecision } = animal;
  const hasPhotos = animal.photoIds.length > 0;

  return (
    <>
      <View style={[styles.photos, hasPhotos && styles.fadedPhotos]}>
        <PhotoCarousel
          mediaIds={animal.photoIds}
          illustration={getAnimalIllustration(animal)}
          isFaded={hasPhotos}
        />
      </View>
      <View accessible role="heading">
        <AnimalName
          animal={animal}
          variant={animal.name.length > MAX_LARGE_NAME_LENGTH ? "detailTitle" : "pageTitle"}
          lineCount={3}
        />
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

const styles = StyleSheet.create({
  photos: { marginHorizontal: -spacing.gutter },
  fadedPhotos: { marginBottom: -spacing.xl },
});
