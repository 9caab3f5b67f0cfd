import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { ICONS_BY_ACTION } from "@/hooks/my-listings/listing-actions";
import { useListingActions } from "@/hooks/my-listings/use-listing-actions";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { openReportSheet } from "@/state/report";
import { getUserName } from "@/utils/user-name";

import type { Thread } from "./thread";

export function openPartnerProfile({ partner }: Thread): void {
  router.navigate({ pathname: "/users/[id]", params: { id: partner.id } });
}

function useSellerActions({ listing, buyerId }: Thread): MenuAction[] {
  const { t } = useTranslation();
  const { runAction } = useListingActions();

  const actions: MenuAction[] = listing.actions
    .filter((action) => action === "reserve" || action === "unreserve")
    .map((action) => ({
      label: t(`myListings.actions.${action}`),
      icon: ICONS_BY_ACTION[action],
      onSelect: () => runAction({ ...listing, ownerDetails: null }, action),
    }));
  if (listing.actions.includes("sell")) {
    actions.push({
      label: t("myListings.actions.sell"),
      icon: ICONS_BY_ACTION.sell,
      onSelect: () =>
        router.navigate({
          pathname: "/sheets/sell-listing",
          params: { listingId: listing.id, buyerId },
        }),
    });
  }
  return actions;
}

/** Returns the function that opens the conversation's menu. */
export function useConversationMenu(thread: Thread): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { blockUser, unblockUser } = useBlockUser();
  const sellerActions = useSellerActions(thread);
  const { partner, restriction } = thread;

  const profileAction: MenuAction = {
    label: t("chat.menu.profile"),
    icon: "account-outline",
    onSelect: () => openPartnerProfile(thread),
  };
  const reportAction: MenuAction = {
    label: t("sellers.report"),
    icon: "flag-outline",
    onSelect: () => openReportSheet({ targetType: "user", targetId: partner.id }),
  };
  const blockAction: MenuAction = {
    label: t("blocks.block.action"),
    icon: "account-cancel-outline",
    isDestructive: true,
    onSelect: () => blockUser(partner),
  };
  const unblockAction: MenuAction = {
    label: t("blocks.unblock.action"),
    icon: "lock-open-outline",
    onSelect: () => unblockUser(partner),
  };

  const actions = [
    ...(restriction ? [] : [profileAction, ...sellerActions]),
    reportAction,
    restriction === "blocked_by_viewer" ? unblockAction : blockAction,
  ];
  return () => dialogs.showMenu({ title: getUserName(partner), actions });
}
