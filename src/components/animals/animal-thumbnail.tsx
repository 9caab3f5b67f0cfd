import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { AnimalProfile, PedigreeAnimal } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { getAnimalIllustration } from "@/utils/animal";

type AnimalThumbnailProps = {
  animal: Pick<AnimalProfile, "photoIds" | "species"> | Pick<PedigreeAnimal, "photoId" | "species">;
};

export function AnimalThumbnail({ animal }: AnimalThumbnailProps): ReactElement {
  return (
    <Photo
      mediaId={"photoId" in animal ? animal.photoId : animal.photoIds[0]}
      illustration={getAnimalIllustration(animal)}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.thumbnail },
});
