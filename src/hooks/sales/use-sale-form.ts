import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { PageBuyerCandidate } from "@/api/generated";
import {
  listBuyerCandidatesInfiniteOptions,
  sellListingMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { refreshListingQueries } from "@/hooks/my-listings/listing-cache";

type SaleFormResult = {
  candidatesQuery: PagedQuery<PageBuyerCandidate>;
  hasNoCandidates: boolean;
  buyerId: string | null | undefined;
  setBuyerId: (buyerId: string | null) => void;
  submitSale: () => void;
  isSubmitting: boolean;
  error: Error | null;
};

export function useSaleForm(listingId: string, initialBuyerId: string | undefined): SaleFormResult {
  const path = { listing_id: listingId };
  // Null is a sale outside the app, and undefined is no choice yet.
  const [selectedBuyerId, setBuyerId] = useState<string | null | undefined>(initialBuyerId);
  const candidatesQuery = useInfiniteQuery({
    ...listBuyerCandidatesInfiniteOptions({ path }),
    ...cursorPagination,
    staleTime: 0,
  });
  const hasNoCandidates = candidatesQuery.data?.pages[0]?.items.length === 0;
  const buyerId =
    hasNoCandidates && !candidatesQuery.isFetching ? (selectedBuyerId ?? null) : selectedBuyerId;
  const { mutate, isPending, error } = useMutation({
    ...sellListingMutation(),
    onSuccess: (listing) => refreshListingQueries(listing),
    // Only the response may have been lost.
    onError: () => void refreshListingQueries(),
  });

  function submitSale(): void {
    if (buyerId !== undefined) mutate({ path, body: { buyerId } });
  }

  return {
    candidatesQuery,
    hasNoCandidates,
    buyerId,
    setBuyerId,
    submitSale,
    isSubmitting: isPending,
    error,
  };
}
