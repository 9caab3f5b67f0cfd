import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingCard, ListingDetail } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { joinDetails } from "@/utils/join-text";
import {
  formatListingDistance,
  formatListingPrice,
  getListingSubtitle,
  getListingTitle,
} from "@/utils/listing";

/** A longer title would push the price below the fold in the large type. */
const MAX_LARGE_TITLE_LENGTH = 44;

export function ListingHeadline({
  listing,
}: {
  listing: ListingCard | ListingDetail;
}): ReactElement {
  const { t } = useTranslation();
  const title = getListingTitle(listing);
  const subtitle = getListingSubtitle(listing);
  const locationParts = [`${listing.postcode} ${listing.city}`, formatListingDistance(listing)];
  const hasNegotiableSuffix = listing.isNegotiable && !!listing.priceCents;

  return (
    <View style={styles.headline}>
      {listing.isFeatured && (
        <Pill tone="accent" label={t("listings.featured")} style={styles.pill} />
      )}
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "detailTitle"}
      >
        {title}
      </AppText>
      {!!subtitle && (
        <AppText color="textSecondary">
          {subtitle}
          {listing.species && " · "}
          <AppText color="textSecondary" isItalic>
            {listing.species?.scientificName}
          </AppText>
        </AppText>
      )}
      <View style={styles.priceRow}>
        <View accessible style={styles.price}>
          <AppText variant="figureLarge">
            {formatListingPrice(
              hasNegotiableSuffix ? { ...listing, isNegotiable: false } : listing,
            )}
          </AppText>
          {hasNegotiableSuffix && (
            <AppText variant="secondary">{t("listings.price.negotiable")}</AppText>
          )}
        </View>
        <View style={styles.location}>
          <Icon name="map-marker-outline" size={16} color="textSecondary" />
          <AppText variant="secondary" style={styles.locationText}>
            {joinDetails(...locationParts)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  pill: { marginBottom: spacing.xs },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  price: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  location: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 2 },
  locationText: { flexShrink: 1 },
});
