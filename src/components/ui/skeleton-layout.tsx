import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";

type SkeletonRow = { height: number; width?: DimensionValue; columnCount?: number };

export const CHIP_SKELETONS: SkeletonRow = { height: 36, columnCount: 4 };

type SkeletonLayoutProps = { rows: SkeletonRow[]; listRowCount?: number };

/** Blocks in the shape of a screen's panels, above an optional list. It has no gutter. */
export function SkeletonLayout({ rows, listRowCount }: SkeletonLayoutProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.layout}>
      {rows.map(({ height, width, columnCount = 1 }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { width }]}>
          {Array.from({ length: columnCount }, (_, index) => (
            <Skeleton key={index} height={height} radius={radii.panel} style={styles.block} />
          ))}
        </View>
      ))}
      {!!listRowCount && <SkeletonList rowCount={listRowCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  block: { flex: 1 },
});
