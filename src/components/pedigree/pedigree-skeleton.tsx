import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";

const GENERATIONS = [
  { cardCount: 4, width: "23%", height: 120 },
  { cardCount: 2, width: "48%", height: 144 },
  { cardCount: 1, width: "62%", height: 180 },
] as const;

export function PedigreeSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.tree}>
      {GENERATIONS.map(({ cardCount, width, height }) => (
        <View key={cardCount} style={styles.generation}>
          {Array.from({ length: cardCount }, (_, index) => (
            <Skeleton key={index} width={width} height={height} radius={radii.panel} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tree: { gap: spacing.xxxl },
  generation: { flexDirection: "row", justifyContent: "space-around" },
});
