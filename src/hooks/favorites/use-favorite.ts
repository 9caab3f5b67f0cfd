import { useMutation, useQuery } from "@tanstack/react-query";

import { showErrorToast } from "@/api/errors";
import { addFavorite, removeFavorite } from "@/api/generated";
import { listFavoriteListingIdsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, queryClient } from "@/api/query-client";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";

const MUTATION_KEY = ["favorites"];

type FavoriteChange = { listingId: string; isFavorite: boolean };

function updateCachedIds({ listingId, isFavorite }: FavoriteChange): void {
  queryClient.setQueryData(listFavoriteListingIdsOptions().queryKey, (ids = []) => {
    const otherIds = ids.filter((id) => id !== listingId);
    return isFavorite ? [...otherIds, listingId] : otherIds;
  });
}

async function sendChange({ listingId, isFavorite }: FavoriteChange): Promise<void> {
  const path = { listing_id: listingId };
  await (isFavorite ? addFavorite({ path }) : removeFavorite({ path }));
}

type FavoriteResult = { isFavorite: boolean; toggleFavorite: () => void };

/** `toggleFavorite` shows its result at once, and reverts it if the request fails. */
export function useFavorite(listingId: string): FavoriteResult {
  const { data: isFavorite = false } = useQuery({
    ...listFavoriteListingIdsOptions(),
    meta: ALWAYS_PERSISTED,
    select: (ids) => ids.includes(listingId),
  });

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends the requests of quick taps in order.
    scope: { id: "favorites" },
    mutationFn: sendChange,
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: listFavoriteListingIdsOptions().queryKey });
      updateCachedIds(change);
    },
    onError: (error, change) => {
      updateCachedIds({ ...change, isFavorite: !change.isFavorite });
      showErrorToast(error);
    },
    onSettled: () => {
      // An earlier refetch would undo the changes that are still waiting.
      const isLastChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastChange) void invalidateOperations("listFavoriteListingIds", "listFavorites");
    },
  });

  return { isFavorite, toggleFavorite: () => mutate({ listingId, isFavorite: !isFavorite }) };
}
