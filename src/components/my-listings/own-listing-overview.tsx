import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingDetail, OwnListing } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import { joinLabels } from "@/utils/join-text";
import {
  formatListingPrice,
  getListingIllustration,
  getListingSubtitle,
  getListingTitle,
} from "@/utils/listing";

import { getStatusBadges } from "./status-badges";

type OwnListingOverviewProps = { listing: OwnListing | ListingDetail; onPress: () => void };

export function OwnListingOverview({ listing, onPress }: OwnListingOverviewProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = getListingTitle(listing);
  const subtitle = getListingSubtitle(listing);
  const price = formatListingPrice(listing);
  const badges = getStatusBadges(listing, t);
  const labelParts = [title, subtitle, price, ...badges.map((badge) => badge.label)];

  return (
    <AppPressable aria-label={joinLabels(...labelParts)} onPress={onPress} style={styles.overview}>
      <View style={[styles.content, !isLargeText && styles.row]}>
        <Photo
          mediaId={listing.photoIds[0]}
          illustration={getListingIllustration(listing)}
          style={styles.photo}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          {listing.priceCents !== null && <AppText variant="figure">{price}</AppText>}
        </View>
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, padding: spacing.md },
  content: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  photo: { width: 104, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
  text: { flexShrink: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
