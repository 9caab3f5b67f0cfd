import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ListingPreview } from "@/api/generated";
import { FavoriteButton } from "@/components/favorites/favorite-button";
import { getAvailabilityBadge } from "@/components/listings/listing-badge";
import { ListingRow } from "@/components/listings/listing-row";
import { Panel } from "@/components/ui/panel";
import { spacing } from "@/constants/theme";
import { joinDetails } from "@/utils/join-text";
import { getListingSubtitle } from "@/utils/listing";

export function FavoriteCard({ listing }: { listing: ListingPreview }): ReactElement {
  const { id, availability } = listing;
  const badge = getAvailabilityBadge(availability, listing.isReserved);
  const openListing = () => router.navigate({ pathname: "/listings/[id]", params: { id } });

  return (
    <Panel isPadded={false} style={styles.card}>
      <View style={styles.listing}>
        <ListingRow
          listing={listing}
          photoId={listing.coverPhotoId}
          subtitle={joinDetails(getListingSubtitle(listing), listing.city)}
          isUnavailable={availability !== "available"}
          onPress={availability === "deleted" ? undefined : openListing}
          badges={badge ? [badge] : []}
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
