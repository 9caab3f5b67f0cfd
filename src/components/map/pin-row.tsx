import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MapPin } from "@/api/generated";
import { ExpoRow } from "@/components/expos/expo-row";
import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { VerifiedSeal } from "@/components/ui/verified-seal";
import { UserAvatar } from "@/components/users/user-avatar";
import { radii } from "@/constants/theme";
import { joinDetails } from "@/utils/join-text";
import { formatListingPrice, getListingIllustration, getListingSubtitle } from "@/utils/listing";
import { formatPinLocation } from "@/utils/map-pins";

const THUMBNAIL_SIZE = 56;

export function PinRow({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  if (pin.layer === "expos") return <ExpoRow expo={pin.expo} onPress={onPress} />;

  if (pin.layer === "breeders") {
    return (
      <ListRow
        leading={<UserAvatar user={pin.breeder} size={THUMBNAIL_SIZE} />}
        title={pin.breeder.displayName}
        titleLineCount={1}
        subtitle={`${t("map.preview.breeders.title")}\n${formatPinLocation(pin.breeder)}`}
        trailing={<VerifiedSeal />}
        hasChevron
        onPress={onPress}
      />
    );
  }

  const { listing } = pin;
  const details = joinDetails(
    listing.isReserved && t("listings.reserved"),
    getListingSubtitle(listing),
    listing.city,
  );
  return (
    <ListRow
      leading={
        <Photo
          mediaId={listing.coverPhotoId}
          illustration={getListingIllustration(listing)}
          style={styles.thumbnail}
        />
      }
      title={listing.title}
      titleLineCount={2}
      subtitle={
        <>
          {`${details}\n`}
          <AppText variant="figureSmall">{formatListingPrice(listing)}</AppText>
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});
