import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SpeciesSummary } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { getSpeciesIllustration } from "@/utils/species";

export function SpeciesThumbnail({ species }: { species: SpeciesSummary }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
      <Illustration name={getSpeciesIllustration(species)} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: spacing.xs, borderRadius: radii.thumbnail },
});
