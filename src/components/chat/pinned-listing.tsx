import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ConversationListing } from "@/api/generated";
import { ListingThumbnail } from "@/components/chat/listing-thumbnail";
import { getAvailabilityBadge } from "@/components/listings/listing-badge";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { getListingAvailability } from "@/hooks/chat/thread";
import { joinLabels } from "@/utils/join-text";
import { formatListingPrice } from "@/utils/listing";

export function PinnedListing({ listing }: { listing: ConversationListing }): ReactElement {
  const { t } = useTranslation();
  // The listing of a deleted account has neither a title nor a price.
  const title = listing.title || t("listings.removedTitle");
  const price = listing.priceCents === null ? null : formatListingPrice(listing);
  const availability = getListingAvailability(listing);
  const badge = getAvailabilityBadge(availability, listing.isReserved);
  // The listing screen explains a pause or a sale, and suggests similar listings.
  const canOpen = listing.isViewable || availability === "paused" || availability === "sold";
  const openListing = () =>
    router.navigate({ pathname: "/listings/[id]", params: { id: listing.id } });

  return (
    <Panel
      accessible
      aria-label={joinLabels(title, price, badge?.label)}
      isPadded={false}
      onPress={canOpen ? openListing : undefined}
      style={styles.panel}
    >
      <ListingThumbnail listing={listing} size={48} />
      <View style={styles.content}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.details}>
          {price !== null && (
            <AppText variant="figureSmall" color="text">
              {price}
            </AppText>
          )}
          {badge && <Pill {...badge} />}
        </View>
      </View>
      {canOpen && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  content: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
