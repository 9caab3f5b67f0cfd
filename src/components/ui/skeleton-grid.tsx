import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/ui/columns";
import { Panel } from "@/components/ui/panel";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";

type SkeletonGridProps = {
  rowCount?: number;
  /** Draws plain photo tiles of this aspect ratio instead of cards with text lines. */
  tileAspectRatio?: number;
};

export function SkeletonGrid({ rowCount = 3, tileAspectRatio }: SkeletonGridProps): ReactElement {
  const { t } = useTranslation();

  const cell = tileAspectRatio ? (
    <Skeleton aspectRatio={tileAspectRatio} radius={radii.tile} />
  ) : (
    <Panel isPadded={false}>
      <Skeleton aspectRatio={4 / 3} radius={0} />
      <View style={styles.lines}>
        <Skeleton width="85%" />
        <Skeleton width="60%" height={10} />
        <Skeleton width="45%" height={10} />
        <Skeleton width="40%" />
        <Skeleton width="55%" height={10} />
      </View>
    </Panel>
  );

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.grid}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Columns key={index}>
          {cell}
          {cell}
        </Columns>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  lines: { gap: spacing.md, padding: spacing.md },
});
