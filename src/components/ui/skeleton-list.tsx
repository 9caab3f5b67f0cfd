import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ui/list-group";
import { Skeleton } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";

type SkeletonListProps = { rowCount?: number; hasThumbnail?: boolean };

export function SkeletonList({
  rowCount = 6,
  hasThumbnail = true,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasThumbnail && <Skeleton width={48} height={48} />}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? "55%" : "40%"} />
              <Skeleton width={index % 2 === 0 ? "80%" : "70%"} height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
