import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MatingDetail } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useTheme } from "@/hooks/use-theme";
import { getAnimalIllustration } from "@/utils/animal";

const PHOTO_SIZE = 48;
const PHOTO_OVERLAP = 16;

export function ParentPhotos({ mating }: { mating: MatingDetail }): ReactElement {
  const { colors } = useTheme();
  const { animals = [] } = useAnimals();
  const photoStyle = [styles.photo, { borderColor: colors.surface }];
  const illustration = getAnimalIllustration(mating);
  const findPhotoId = (animalId: string | null) =>
    animals.find(({ id }) => id === animalId)?.photoIds[0];

  return (
    <View style={styles.row}>
      <Photo mediaId={findPhotoId(mating.maleId)} illustration={illustration} style={photoStyle} />
      <Photo
        mediaId={findPhotoId(mating.femaleId)}
        illustration={illustration}
        style={[photoStyle, styles.overlapping]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.pill, borderWidth: 2 },
  overlapping: { marginLeft: -PHOTO_OVERLAP },
});
