import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { AnimalProfile } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { getAnimalIllustration } from "@/utils/animal";

type AnimalThumbnailProps = { animal: Pick<AnimalProfile, "photoIds" | "species"> };

export function AnimalThumbnail({ animal }: AnimalThumbnailProps): ReactElement {
  return (
    <Photo
      mediaId={animal.photoIds[0]}
      illustration={getAnimalIllustration(animal)}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.thumbnail },
});
