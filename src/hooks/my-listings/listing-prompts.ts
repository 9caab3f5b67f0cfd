import { getErrorCode } from "@/api/errors";
import { confirmAdult } from "@/api/generated";
import { getOwnListingsSummaryOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, queryClient } from "@/api/query-client";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { i18n } from "@/i18n";
import type { Dialogs } from "@/services/dialogs";

import { updateVacation } from "./vacation";

async function requestAdultConfirmation(dialogs: Dialogs): Promise<boolean> {
  const isConfirmed = await dialogs.confirm({
    title: i18n.t("myListings.prompts.adult.title"),
    message: i18n.t("myListings.prompts.adult.message"),
    confirmLabel: i18n.t("myListings.prompts.adult.confirm"),
  });
  if (isConfirmed) {
    await confirmAdult();
    void invalidateOperations("getAccount");
  }
  return isConfirmed;
}

async function offerToEndVacation(dialogs: Dialogs): Promise<boolean> {
  const isConfirmed = await dialogs.confirm({
    title: i18n.t("myListings.prompts.vacation.title"),
    message: i18n.t("myListings.prompts.vacation.message"),
    confirmLabel: i18n.t("myListings.prompts.vacation.confirm"),
  });
  if (isConfirmed) await updateVacation(false);
  return isConfirmed;
}

/** Returns whether the seller removed the cause of `error`. Throws an error that has no prompt. */
async function showRefusalPrompt(dialogs: Dialogs, error: unknown): Promise<boolean> {
  switch (getErrorCode(error)) {
    case "adult_confirmation_required":
      return requestAdultConfirmation(dialogs);
    case "vacation_active":
      return offerToEndVacation(dialogs);
    case "listing_limit_reached":
      showUpgradePrompt("listings");
      return false;
    case "boost_limit_reached":
      showUpgradePrompt("boosts");
      return false;
    default:
      throw error;
  }
}

/**
 * Calls `sendRequest`, and again after the seller confirmed their age or ended their vacation.
 * Resolves to `null` if they declined or were shown the upgrade prompt.
 */
export async function sendWithPrompts<Result>(
  dialogs: Dialogs,
  sendRequest: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await sendRequest();
  } catch (error) {
    const canRetry = await showRefusalPrompt(dialogs, error);
    return canRetry ? sendWithPrompts(dialogs, sendRequest) : null;
  }
}

export async function confirmBoost(dialogs: Dialogs): Promise<boolean> {
  const { boostsLeft } = await queryClient.fetchQuery(getOwnListingsSummaryOptions());
  if (boostsLeft === 0) {
    showUpgradePrompt("boosts");
    return false;
  }
  return dialogs.confirm({
    title: i18n.t("myListings.prompts.boost.title"),
    message: i18n.t("myListings.prompts.boost.message", { count: boostsLeft }),
    confirmLabel: i18n.t("myListings.prompts.boost.confirm"),
  });
}

export function confirmDeletion(dialogs: Dialogs, title: string): Promise<boolean> {
  return dialogs.confirm({
    title: i18n.t("myListings.prompts.delete.title"),
    message: i18n.t("myListings.prompts.delete.message", { title }),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  });
}
