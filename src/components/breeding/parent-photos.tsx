import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MatingDetail } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { useAnimal } from "@/hooks/animals/use-animals";
import { useTheme } from "@/hooks/use-theme";
import { getAnimalIllustration } from "@/utils/animal";

const PHOTO_SIZE = 48;
const PHOTO_OVERLAP = 16;

export function ParentPhotos({ mating }: { mating: MatingDetail }): ReactElement {
  const { colors } = useTheme();
  const male = useAnimal(mating.maleId);
  const female = useAnimal(mating.femaleId);
  const photoStyle = [styles.photo, { borderColor: colors.surface }];
  const illustration = getAnimalIllustration(mating);

  return (
    <View style={styles.row}>
      <Photo mediaId={male?.photoIds[0]} illustration={illustration} style={photoStyle} />
      <Photo
        mediaId={female?.photoIds[0]}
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
