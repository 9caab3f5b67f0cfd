import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListingRow } from "@/components/listings/listing-row";
import { SimilarListings } from "@/components/listings/similar-listings";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundState } from "@/components/ui/not-found-state";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { useUnavailableListing } from "@/hooks/listings/use-unavailable-listing";
import { createBrowseAction } from "@/hooks/market/browse-action";
import { getListingIllustration } from "@/utils/listing";

import { ListingRowSkeleton } from "./listing-row-skeleton";

/** Says why a listing left the market, if the user wrote about it or keeps it as a favourite. */
export function UnavailableListing({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { isPending, preview, conversationId } = useUnavailableListing(listingId);
  const browseAction = createBrowseAction(t);

  if (isPending) return <ListingRowSkeleton />;
  if (preview?.availability !== "paused" && preview?.availability !== "sold") {
    return (
      <NotFoundState
        title={t("listings.detail.notFound.title")}
        message={t("listings.detail.notFound.message")}
        action={browseAction}
      />
    );
  }

  return (
    <>
      <ScreenIntro
        illustration={getListingIllustration(preview)}
        title={t(`listings.unavailable.${preview.availability}.title`)}
        message={t(`listings.unavailable.${preview.availability}.message`)}
      />
      <ListGroup>
        <ListingRow listing={preview} photoId={preview.coverPhotoId} />
        {!!conversationId && (
          <ListRow
            icon="chat-outline"
            title={t("chat.open")}
            onPress={() =>
              router.dismissTo({ pathname: "/chats/[id]", params: { id: conversationId } })
            }
          />
        )}
      </ListGroup>
      <SimilarListings listing={preview} />
      <Button {...browseAction} variant="secondary" />
    </>
  );
}
