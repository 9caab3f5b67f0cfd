import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonForm } from "@/components/ui/skeleton-form";
import { useEditableListing } from "@/hooks/listing-editor/use-editable-listing";
import { useGoBack } from "@/hooks/use-go-back";

import { ListingForm } from "./listing-form";

export function EditListingScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { query, listing } = useEditableListing(listingId);
  if (listing?.ownerDetails?.actions.includes("edit"))
    return <ListingForm key={listing.id} listing={listing} />;

  return (
    <Screen>
      <ScreenHeader title={t("listingEditor.editTitle")} backIcon="close" />
      {listing ? (
        <EmptyState
          illustration="tortoise"
          title={t("listingEditor.locked.title")}
          message={t("listingEditor.locked.message")}
          action={{ label: t("ui.back"), onPress: goBack }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <ScrollContent>
              <SkeletonForm />
            </ScrollContent>
          }
        />
      )}
    </Screen>
  );
}
