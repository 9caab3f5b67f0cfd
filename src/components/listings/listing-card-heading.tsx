import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SexIcon } from "@/components/ui/sex-icon";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { getListingSubtitle, type ListingSummary } from "@/utils/listing";

const LINE_COUNT = 3;
const MAX_TITLE_LINE_COUNT = 2;
const LINE_HEIGHT = 19;

/**
 * The title and the species share three lines. The height is fixed, because FlashList overlaps a
 * grid's rows when it replaces cells of different heights. Large text has no grid.
 */
export function ListingCardHeading({ listing }: { listing: ListingSummary }): ReactElement {
  const isLargeText = useIsLargeText();
  const scaledLineHeight = LINE_HEIGHT * useWindowDimensions().fontScale;
  const [titleLineCount, setTitleLineCount] = useState(MAX_TITLE_LINE_COUNT);

  const measureTitle = ({ nativeEvent }: LayoutChangeEvent) =>
    setTitleLineCount(Math.round(nativeEvent.layout.height / scaledLineHeight));

  return (
    <View style={!isLargeText && { height: LINE_COUNT * scaledLineHeight }}>
      <AppText
        variant="bodyStrong"
        numberOfLines={MAX_TITLE_LINE_COUNT}
        onLayout={measureTitle}
        style={styles.title}
      >
        {listing.title}
      </AppText>
      <View style={styles.subtitleRow}>
        <SexIcon sex={listing.sex} />
        <AppText
          variant="secondary"
          numberOfLines={LINE_COUNT - titleLineCount}
          style={styles.subtitle}
        >
          {getListingSubtitle(listing)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { lineHeight: LINE_HEIGHT },
  subtitleRow: { flexDirection: "row", gap: spacing.xs, paddingTop: 3 },
  // The margin centres the first line on the icon.
  subtitle: { flexShrink: 1, marginTop: -2 },
});
