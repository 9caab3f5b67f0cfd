import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import {
  listSavedSearchesOptions,
  saveSearchMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations } from "@/api/query-client";
import type { ButtonAction } from "@/components/ui/button";
import { usePushPermissionPrompt } from "@/hooks/notifications/use-push-permission-prompt";
import { useAccount } from "@/hooks/use-account";
import { showToast } from "@/state/toast";
import {
  buildFilterParameters,
  hasSearchCriteria,
  type ListingFilters,
} from "@/utils/listing-filters";
import { isSameSearch } from "@/utils/saved-search";

/** Returns the button that saves `filters`, or undefined if they match every listing. */
export function useSaveSearchAction(filters: ListingFilters): ButtonAction | undefined {
  const { t } = useTranslation();
  const account = useAccount();
  const promptForPush = usePushPermissionPrompt();
  const hasCriteria = hasSearchCriteria(filters);
  const { data: searches } = useQuery({ ...listSavedSearchesOptions(), enabled: hasCriteria });
  const { mutate, isPending } = useMutation({
    ...saveSearchMutation(),
    onSuccess: async () => {
      await invalidateOperations("listSavedSearches");
      showToast(t("savedSearches.savedMessage"));
      void promptForPush("savedSearch");
    },
  });

  if (!hasCriteria) return undefined;
  if (searches?.items.some((search) => isSameSearch(search, filters, account.postcode))) {
    return {
      icon: "bell-check",
      label: t("savedSearches.saved"),
      onPress: () => router.navigate("/account/saved-searches"),
    };
  }
  return {
    icon: "bell-plus-outline",
    label: t("savedSearches.save"),
    isLoading: isPending,
    onPress: () => mutate({ body: buildFilterParameters(filters) }),
  };
}
