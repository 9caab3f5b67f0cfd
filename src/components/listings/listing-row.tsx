import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Pill } from "@/components/ui/pill";
import { radii, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useTheme } from "@/hooks/use-theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import { joinLabels } from "@/utils/join-text";
import {
  formatListingPrice,
  getListingIllustration,
  getListingSubtitle,
  type ListingSummary,
} from "@/utils/listing";

import type { ListingBadge } from "./listing-badge";

type ListingRowProps = {
  listing: ListingSummary;
  photoId: string | null | undefined;
  /** Defaults to the species or the accessory category. */
  subtitle?: string | null;
  /** Shown beside the price. */
  badges?: ListingBadge[];
  /** Fades the photo. */
  isUnavailable?: boolean;
  onPress?: () => void;
};

/** A listing's thumbnail, title and price, for a `Panel` without padding. */
export function ListingRow({
  listing,
  photoId,
  subtitle = getListingSubtitle(listing),
  badges = [],
  isUnavailable = false,
  onPress,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const title = listing.title || t("listings.removedTitle");
  const price = listing.priceCents !== null && formatListingPrice(listing);
  const rowProps = {
    "aria-label": joinLabels(title, subtitle, price, ...badges.map((badge) => badge.label)),
    style: styles.row,
  };
  const content = (
    <>
      <Photo
        mediaId={photoId}
        illustration={getListingIllustration(listing)}
        style={[
          styles.photo,
          { borderColor: colors.border },
          isLargeText && styles.smallPhoto,
          isUnavailable && styles.faded,
        ]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.priceRow}>
          {!!price && <AppText variant="figure">{price}</AppText>}
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </View>
      </View>
    </>
  );

  return onPress ? (
    <AppPressable onPress={onPress} {...rowProps}>
      {content}
    </AppPressable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  // The border outlines a photo with a white background.
  photo: {
    width: 96,
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.thumbnail,
    borderWidth: sizes.hairline,
  },
  smallPhoto: { width: 60, alignSelf: "flex-start" },
  faded: { opacity: 0.4 },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1, gap: 2 },
});
