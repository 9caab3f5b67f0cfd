import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode, showErrorToast } from "@/api/errors";
import {
  boostListing,
  copyListing,
  deleteListing,
  pauseListing,
  publishListing,
  reserveListing,
  resumeListing,
  unreserveListing,
} from "@/api/generated";
import { useClientId } from "@/hooks/use-client-id";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { getListingTitle } from "@/utils/listing";

import { ICONS_BY_ACTION, type ActionableListing, type SupportedAction } from "./listing-actions";
import { refreshListingQueries } from "./listing-cache";
import { confirmBoost, confirmDeletion, sendWithPrompts } from "./listing-prompts";

const STATE_OPERATIONS = {
  publish: publishListing,
  pause: pauseListing,
  resume: resumeListing,
  reserve: reserveListing,
  unreserve: unreserveListing,
  boost: boostListing,
};

type ActionRequest = { listing: ActionableListing; action: SupportedAction };

type ListingActionsOptions = {
  /** Defaults to opening the copy in the editor. */
  onCopied?: (copyId: string) => void;
  onDeleted?: () => void;
};

export type ListingActions = {
  /** Runs `action` with its prompts and its toast. Does nothing while another action runs. */
  runAction: (listing: ActionableListing, action: SupportedAction) => void;
  showActionMenu: (listing: ActionableListing, actions: SupportedAction[]) => void;
  getPendingAction: (listing: ActionableListing) => SupportedAction | null;
};

function openEditor(id: string): void {
  router.navigate({ pathname: "/listings/[id]/edit", params: { id } });
}

function openSellSheet(listingId: string): void {
  router.navigate({ pathname: "/sheets/sell-listing", params: { listingId } });
}

/** The seller's actions on their own listings, for any screen that shows one. */
export function useListingActions({
  onCopied = openEditor,
  onDeleted,
}: ListingActionsOptions = {}): ListingActions {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { getClientId, resetClientId } = useClientId();
  // A second tap can arrive before React has rendered `isPending`.
  const isRunningRef = useRef(false);
  const openCopy = useFocusGuard(onCopied);
  const openPublishedScreen = useFocusGuard((id: string) =>
    router.navigate({ pathname: "/listings/[id]/published", params: { id } }),
  );

  async function createCopy({ id }: ActionableListing): Promise<void> {
    const { data: copy } = await copyListing({
      path: { listing_id: id },
      body: { clientId: getClientId(id) },
    });
    resetClientId(id);
    showToast(t("myListings.results.copy"));
    openCopy(copy.id);
    await refreshListingQueries(copy);
  }

  async function confirmAndDelete(listing: ActionableListing): Promise<void> {
    if (!(await confirmDeletion(dialogs, getListingTitle(listing)))) return;
    await deleteListing({ path: { listing_id: listing.id } });
    showToast(t("myListings.results.delete"));
    onDeleted?.();
    await refreshListingQueries();
  }

  async function changeState(
    { id }: ActionableListing,
    action: keyof typeof STATE_OPERATIONS,
  ): Promise<void> {
    if (action === "boost" && !(await confirmBoost(dialogs))) return;
    const response = await sendWithPrompts(dialogs, () =>
      STATE_OPERATIONS[action]({ path: { listing_id: id } }),
    );
    if (!response) return;
    await refreshListingQueries(response.data);
    if (action === "publish") openPublishedScreen(id);
    else showToast(t(`myListings.results.${action}`));
  }

  async function executeAction({ listing, action }: ActionRequest): Promise<void> {
    if (action === "edit") return openEditor(listing.id);
    if (action === "sell") return openSellSheet(listing.id);
    if (action === "copy") return createCopy(listing);
    if (action === "delete") return confirmAndDelete(listing);
    return changeState(listing, action);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: executeAction,
    onError: (error, { listing }) => {
      showErrorToast(error);
      const code = getErrorCode(error);
      if (code === "listing_incomplete" || code === "certificate_number_required")
        openEditor(listing.id);
      // The listing may have changed on another device, or only the response was lost.
      void refreshListingQueries();
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runAction(listing: ActionableListing, action: SupportedAction): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate({ listing, action });
  }

  function showActionMenu(listing: ActionableListing, actions: SupportedAction[]): void {
    dialogs.showMenu({
      title: getListingTitle(listing),
      actions: actions.map((action) => ({
        label: t(`myListings.actions.${action}`),
        icon: ICONS_BY_ACTION[action],
        isDestructive: action === "delete",
        onSelect: () => runAction(listing, action),
      })),
    });
  }

  return {
    runAction,
    showActionMenu,
    getPendingAction: ({ id }) =>
      isPending && variables.listing.id === id ? variables.action : null,
  };
}
