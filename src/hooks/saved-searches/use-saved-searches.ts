import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { SavedSearchDetail, SavedSearchList } from "@/api/generated";
import {
  deleteSavedSearchMutation,
  listSavedSearchesOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations } from "@/api/query-client";
import { useServices } from "@/services/services-context";
import { updateMarketFilters } from "@/state/market-filters";
import { convertToListingFilters, formatSearchCriteria } from "@/utils/saved-search";

function openSearch(search: SavedSearchDetail): void {
  updateMarketFilters(convertToListingFilters(search));
  router.dismissTo("/");
}

type SavedSearchesResult = {
  searchesQuery: UseQueryResult<SavedSearchList>;
  openSearch: (search: SavedSearchDetail) => void;
  deleteSearch: (search: SavedSearchDetail) => Promise<void>;
  deletingSearchId: string | null;
};

export function useSavedSearches(): SavedSearchesResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const searchesQuery = useQuery(listSavedSearchesOptions());
  const deleteMutation = useMutation({
    ...deleteSavedSearchMutation(),
    onSettled: () => invalidateOperations("listSavedSearches"),
  });

  async function deleteSearch(search: SavedSearchDetail): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("savedSearches.delete.title"),
      message: t("savedSearches.delete.message", { criteria: formatSearchCriteria(search) }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path: { search_id: search.id } });
  }

  return {
    searchesQuery,
    openSearch,
    deleteSearch,
    deletingSearchId: deleteMutation.isPending ? deleteMutation.variables.path.search_id : null,
  };
}
