import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SexIcon } from "@/components/ui/sex-icon";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { getListingSubtitle, type ListingSummary } from "@/utils/listing";

const LINE_COUNT = 4;
const LINE_HEIGHT = 18;

/**
 * The title and the species take up to two lines each; the scientific name shows if one remains.
 * The height is fixed, because FlashList overlaps a grid's rows when it replaces cells of different
 * heights. Large text has no grid.
 */
export function ListingCardHeading({ listing }: { listing: ListingSummary }): ReactElement {
  const isLargeText = useIsLargeText();
  const height = Math.ceil(LINE_COUNT * LINE_HEIGHT * useWindowDimensions().fontScale);

  return (
    <View style={!isLargeText && { height, overflow: "hidden" }}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.line}>
        {listing.title}
      </AppText>
      <View style={styles.subtitleRow}>
        <SexIcon sex={listing.sex} />
        <AppText variant="secondary" numberOfLines={2} style={[styles.line, styles.subtitle]}>
          {getListingSubtitle(listing)}
        </AppText>
      </View>
      {listing.species && (
        <AppText variant="secondary" isItalic numberOfLines={1} style={styles.line}>
          {listing.species.scientificName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 0, lineHeight: LINE_HEIGHT },
  // The padding and the margin centre the icon on the first line.
  subtitleRow: { flexDirection: "row", gap: spacing.xs, paddingTop: 2 },
  subtitle: { flexShrink: 1, marginTop: -2 },
});
