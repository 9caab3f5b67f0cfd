import type { ReactElement } from "react";

import type { ConversationListing } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { getListingIllustration } from "@/utils/listing";

type ListingThumbnailProps = { listing: ConversationListing; size: number };

export function ListingThumbnail({ listing, size }: ListingThumbnailProps): ReactElement {
  return (
    <Photo
      mediaId={listing.coverPhotoId}
      illustration={getListingIllustration(listing)}
      style={{ width: size, height: size, borderRadius: radii.thumbnail }}
    />
  );
}
