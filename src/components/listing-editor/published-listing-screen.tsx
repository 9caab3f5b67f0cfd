import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ShareListingButton } from "@/components/listings/share-listing-button";
import { OwnListingRow } from "@/components/my-listings/own-listing-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Panel } from "@/components/ui/panel";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { usePublishedListing } from "@/hooks/listing-editor/use-published-listing";

export function PublishedListingScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, actions, openListing } = usePublishedListing(listingId);

  return (
    <Screen>
      <ScreenHeader
        title={query.data ? undefined : t("listings.detail.title")}
        backIcon="close"
        actions={query.data && <ShareListingButton listing={query.data} />}
      />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {(listing) => (
          <>
            <ScrollContent contentContainerStyle={styles.content}>
              <ScreenIntro
                illustration="mark"
                title={t("listingEditor.published.title")}
                message={t("listingEditor.published.message")}
              />
              <Panel isPadded={false}>
                <OwnListingRow listing={listing} onPress={openListing} />
              </Panel>
              <Notice
                tone="accent"
                title={t(`listingEditor.${listing.kind}.copyTitle`)}
                message={t("listingEditor.published.copyMessage")}
              />
            </ScrollContent>
            <BottomBar>
              <Button label={t("listingEditor.published.view")} onPress={openListing} />
              <Button
                label={t("myListings.actions.copy")}
                icon="content-copy"
                variant="secondary"
                isLoading={actions.getPendingAction(listing) === "copy"}
                onPress={() => actions.runAction(listing, "copy")}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
