import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ProofFacts } from "@/api/generated";
import { AnimalName } from "@/components/animals/animal-name";
import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { ScientificName } from "@/components/species/scientific-name";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { getAnimalSpeciesName } from "@/utils/animal";

type ProofAnimalRowProps = { name?: string; facts: ProofFacts; photoId: string | null };

export function ProofAnimalRow({ name, facts, photoId }: ProofAnimalRowProps): ReactElement {
  const { species, sex } = facts;
  const speciesName = getAnimalSpeciesName(facts);

  return (
    <View accessible style={styles.row}>
      <AnimalThumbnail animal={{ species, photoId }} />
      <View style={styles.text}>
        <AnimalName animal={{ name: name ?? speciesName, sex }} lineCount={2} />
        {!!name && <AppText variant="secondary">{speciesName}</AppText>}
        {species && <ScientificName name={species.scientificName} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
