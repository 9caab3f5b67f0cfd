import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingCard, MapBreeder, MapPin } from "@/api/generated";
import { ExpoFacts } from "@/components/expos/expo-facts";
import { ExpoHeadline } from "@/components/expos/expo-headline";
import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { SexIcon } from "@/components/ui/sex-icon";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { UserRatingLine } from "@/components/users/user-rating-line";
import { spacing } from "@/constants/theme";
import { joinLines } from "@/utils/join-lines";
import { formatListingPrice, getListingIllustration, getListingSubtitle } from "@/utils/listing";

type PreviewProps = { onPress: () => void };

function ListingPreview({
  listing,
  onPress,
}: PreviewProps & { listing: ListingCard }): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel isPadded={false} onPress={onPress}>
      <Photo
        mediaId={listing.coverPhotoId}
        size="medium"
        illustration={getListingIllustration(listing)}
        style={styles.photo}
      />
      {listing.isReserved && (
        <Pill tone="info" label={t("listings.reserved")} style={styles.pill} />
      )}
      <View style={styles.listingText}>
        <AppText variant="headline" numberOfLines={2}>
          {listing.title}
        </AppText>
        <View style={styles.row}>
          <SexIcon sex={listing.sex} />
          <AppText variant="secondary" style={styles.subtitle}>
            {getListingSubtitle(listing)}
          </AppText>
          <AppText variant="figure">{formatListingPrice(listing)}</AppText>
        </View>
      </View>
    </Panel>
  );
}

function BreederPreview({
  breeder,
  onPress,
}: PreviewProps & { breeder: MapBreeder }): ReactElement {
  return (
    <Panel onPress={onPress} style={styles.breeder}>
      <UserAvatar user={breeder} size={88} />
      <UserName user={breeder} variant="title" />
      <UserRatingLine user={breeder} />
      {!!breeder.bio && (
        <AppText align="center" numberOfLines={3}>
          {joinLines(breeder.bio, " ")}
        </AppText>
      )}
    </Panel>
  );
}

export function PinPreview({ pin, onPress }: PreviewProps & { pin: MapPin }): ReactElement {
  if (pin.layer === "listings") return <ListingPreview listing={pin.listing} onPress={onPress} />;
  if (pin.layer === "breeders") return <BreederPreview breeder={pin.breeder} onPress={onPress} />;
  return (
    <>
      <ExpoHeadline expo={pin.expo} />
      <ExpoFacts expo={pin.expo} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  pill: { position: "absolute", top: spacing.sm, left: spacing.sm },
  listingText: { gap: spacing.xs, padding: spacing.rowInset },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  subtitle: { flex: 1 },
  breeder: { alignItems: "center", paddingVertical: spacing.xl },
});
