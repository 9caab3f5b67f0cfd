import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ListingCard } from "@/components/listings/listing-card";
import { Section } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { useSimilarListings } from "@/hooks/listings/use-similar-listings";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ListingSummary } from "@/utils/listing";

/** Renders nothing until there is a listing to show. */
export function SimilarListings({ listing }: { listing: ListingSummary }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const cards = useSimilarListings(listing);
  if (cards.length === 0) return null;

  return (
    <Section title={t("listings.detail.similar")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {cards.map((card) => (
          <View key={card.id} style={isLargeText ? styles.wideCard : styles.card}>
            <ListingCard listing={card} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: 158 },
  wideCard: { width: 260 },
});
