import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import {
  formatListingPrice,
  getListingIllustration,
  getListingSubtitle,
  type ListingSummary,
} from "@/utils/listing";

type ListingRowProps = {
  listing: ListingSummary;
  photoId: string | null | undefined;
  /** Defaults to the species or the accessory category. */
  subtitle?: string;
  /** Shown beside the price. */
  badge?: ReactNode;
  /** Fades the photo. */
  isUnavailable?: boolean;
  onPress?: () => void;
};

/** A listing's thumbnail, title and price, for a `Panel` without padding. */
export function ListingRow({
  listing,
  photoId,
  subtitle,
  badge,
  isUnavailable = false,
  onPress,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <Photo
        mediaId={photoId}
        illustration={getListingIllustration(listing)}
        style={[styles.photo, isUnavailable && styles.faded]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {listing.title || t("listings.removedTitle")}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle ?? getListingSubtitle(listing)}
        </AppText>
        <View style={styles.priceRow}>
          {listing.priceCents !== null && (
            <AppText variant="figure">{formatListingPrice(listing)}</AppText>
          )}
          {badge}
        </View>
      </View>
    </>
  );

  return onPress ? (
    <AppPressable onPress={onPress} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  photo: { width: 88, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
  faded: { opacity: 0.4 },
  priceRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
