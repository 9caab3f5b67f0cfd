import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SpeciesGroup } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { getGroupIllustration } from "@/utils/species";

export function SpeciesThumbnail({ group }: { group: SpeciesGroup }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
      <Illustration name={getGroupIllustration(group)} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: spacing.xs, borderRadius: radii.thumbnail },
});
