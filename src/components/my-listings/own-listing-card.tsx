import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingStatus, OwnListing, OwnListingsSummary } from "@/api/generated";
import { ListingChatsRow } from "@/components/chat/listing-chats-row";
import { Divider } from "@/components/ui/divider";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import {
  getSupportedActions,
  ICONS_BY_ACTION,
  type SupportedAction,
} from "@/hooks/my-listings/listing-actions";
import type { ListingActions } from "@/hooks/my-listings/use-listing-actions";
import { formatDayAndMonth } from "@/utils/format-date";
import { getListingTitle } from "@/utils/listing";

import { OwnListingRow } from "./own-listing-row";

/** These actions get a button if the server permits them. The others go into the menu. */
const PRIMARY_ACTIONS: Record<ListingStatus, SupportedAction[]> = {
  active: ["edit", "boost"],
  paused: ["edit", "resume"],
  draft: ["edit", "publish"],
  sold: ["copy"],
  removed: ["delete"],
};

type OwnListingCardProps = {
  listing: OwnListing;
  summary: OwnListingsSummary;
  actions: ListingActions;
};

export function OwnListingCard({ listing, summary, actions }: OwnListingCardProps): ReactElement {
  const { t } = useTranslation();
  const permittedActions = getSupportedActions(listing);
  const buttonActions = permittedActions.filter((action) =>
    PRIMARY_ACTIONS[listing.status].includes(action),
  );
  const menuActions = permittedActions.filter((action) => !buttonActions.includes(action));
  const pendingAction = actions.getPendingAction(listing);
  const isBoostQuotaExhausted = summary.boostsPerMonth > 0 && summary.boostsLeft === 0;
  const pathname = listing.status === "draft" ? "/listings/[id]/edit" : "/listings/[id]";

  return (
    <Panel isPadded={false}>
      <OwnListingRow
        listing={listing}
        onPress={() => router.navigate({ pathname, params: { id: listing.id } })}
      />
      <Divider />
      {listing.conversationCount > 0 && (
        <>
          <ListingChatsRow listingId={listing.id} conversationCount={listing.conversationCount} />
          <Divider />
        </>
      )}
      <View style={styles.footer}>
        <View style={styles.buttons}>
          {listing.status === "sold" && !!listing.animalId && (
            <TextButton
              icon="swap-horizontal"
              label={t("transfers.handover.title")}
              onPress={() => router.navigate(`/listings/${listing.id}/handover`)}
            />
          )}
          {buttonActions.map((action) => {
            const isDisabled = action === "boost" && isBoostQuotaExhausted;
            return (
              <TextButton
                key={action}
                icon={ICONS_BY_ACTION[action]}
                label={
                  isDisabled
                    ? t("myListings.boosts.usedUp", {
                        date: formatDayAndMonth(summary.boostsResetAt),
                      })
                    : t(`myListings.actions.${action}`)
                }
                color={isDisabled ? "text" : "accentText"}
                disabled={isDisabled}
                isLoading={action === pendingAction}
                onPress={() => actions.runAction(listing, action)}
              />
            );
          })}
        </View>
        {menuActions.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            variant="ghost"
            label={t("myListings.moreActions", { title: getListingTitle(listing) })}
            isLoading={pendingAction !== null && menuActions.includes(pendingAction)}
            onPress={() => actions.showActionMenu(listing, menuActions)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.rowInset,
    paddingRight: spacing.xs,
  },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
});
