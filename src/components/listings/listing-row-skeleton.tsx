import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ui/list-group";
import { Skeleton } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";

type ListingRowSkeletonProps = {
  cardCount?: number;
  /** The number of text rows below each card's listing. */
  footerRowCount?: number;
};

/** Stands for cards that start with a `ListingRow`. */
export function ListingRowSkeleton({
  cardCount = 1,
  footerRowCount = 0,
}: ListingRowSkeletonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <ListGroup key={cardIndex}>
          <View style={styles.row}>
            <Skeleton width={96} height={72} />
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="50%" height={10} />
              <Skeleton width="25%" />
            </View>
          </View>
          {Array.from({ length: footerRowCount }, (_, rowIndex) => (
            <Skeleton key={rowIndex} width="45%" style={styles.footerRow} />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  footerRow: { margin: spacing.lg },
});
