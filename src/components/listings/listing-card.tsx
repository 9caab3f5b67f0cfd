import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingCard as ListingCardData } from "@/api/generated";
import { FavoriteButton } from "@/components/favorites/favorite-button";
import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { VerifiedSeal } from "@/components/ui/verified-seal";
import { spacing } from "@/constants/theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import { joinLabels } from "@/utils/join-text";
import {
  formatListingDistance,
  formatListingPrice,
  getListingIllustration,
  getListingSubtitle,
} from "@/utils/listing";

import { ListingCardHeading } from "./listing-card-heading";

export function ListingCard({ listing }: { listing: ListingCardData }): ReactElement {
  const { t } = useTranslation();
  const price = formatListingPrice(listing);
  const distance = formatListingDistance(listing);
  const labelParts = [
    listing.title,
    getListingSubtitle(listing),
    listing.sex && t(`common.sex.${listing.sex}`),
    price,
    listing.city,
    distance,
    listing.isSellerVerified && t("ui.verified"),
    listing.isReserved && t("listings.reserved"),
    listing.isFeatured && t("listings.featured"),
    listing.isOwn && t("listings.own"),
  ];

  return (
    <View style={styles.card}>
      <Panel
        aria-label={joinLabels(...labelParts)}
        isPadded={false}
        onPress={() => router.navigate({ pathname: "/listings/[id]", params: { id: listing.id } })}
        style={styles.card}
      >
        <Photo
          mediaId={listing.coverPhotoId}
          illustration={getListingIllustration(listing)}
          style={styles.photo}
        />
        <View style={styles.pills}>
          {listing.isFeatured && <Pill tone="accentSolid" label={t("listings.featured")} />}
          {listing.isReserved && <Pill tone="info" label={t("listings.reserved")} />}
          {listing.isOwn && <Pill tone="onPhoto" label={t("listings.own")} />}
        </View>
        <View style={styles.content}>
          <ListingCardHeading listing={listing} />
          <AppText variant="figure" style={styles.price}>
            {price}
          </AppText>
          <View style={styles.row}>
            <AppText variant="secondary" numberOfLines={1} style={styles.truncated}>
              {listing.city}
            </AppText>
            {!!distance && (
              <AppText variant="secondary" style={styles.distance}>
                · {distance}
              </AppText>
            )}
            {listing.isSellerVerified && <VerifiedSeal size={15} />}
          </View>
        </View>
      </Panel>
      {/* Inside the pressable panel, screen readers could not focus it. */}
      {!listing.isOwn && (
        <FavoriteButton listingId={listing.id} variant="onPhoto" style={styles.favorite} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  pills: { position: "absolute", top: spacing.sm, left: spacing.sm, gap: spacing.xs },
  favorite: { position: "absolute", top: 2, right: 2 },
  content: { flexGrow: 1, gap: 2, padding: 10 },
  // The height of the seal, so that cards with and without one line up.
  row: { minHeight: 20, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  truncated: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  price: { marginTop: 3 },
});
