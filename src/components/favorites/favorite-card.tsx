import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingPreview } from "@/api/generated";
import { FavoriteButton } from "@/components/favorites/favorite-button";
import { ListingRow } from "@/components/listings/listing-row";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { getListingSubtitle } from "@/utils/listing";

export function FavoriteCard({ listing }: { listing: ListingPreview }): ReactElement {
  const { t } = useTranslation();
  const { id, availability } = listing;
  const isAvailable = availability === "available";
  const openListing = () => router.navigate({ pathname: "/listings/[id]", params: { id } });

  return (
    <Panel isPadded={false} style={styles.card}>
      <View style={styles.listing}>
        <ListingRow
          listing={listing}
          photoId={listing.coverPhotoId}
          subtitle={`${getListingSubtitle(listing)} · ${listing.city}`}
          isUnavailable={!isAvailable}
          onPress={availability === "deleted" ? undefined : openListing}
          badge={
            isAvailable ? (
              listing.isReserved && <Pill tone="info" label={t("listings.reserved")} />
            ) : (
              <Pill tone="neutral" label={t(`favorites.availability.${availability}`)} />
            )
          }
        />
      </View>
      <FavoriteButton listingId={id} variant="ghost" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  listing: { flex: 1, marginRight: -spacing.sm },
});
