import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { ListingStatus, OwnListingsSummary, PageOwnListing } from "@/api/generated";
import {
  getOwnListingsSummaryOptions,
  listOwnListingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

type MyListingsResult = {
  status: ListingStatus;
  setStatus: (value: ListingStatus) => void;
  summaryQuery: UseQueryResult<OwnListingsSummary>;
  listingsQuery: PagedQuery<PageOwnListing>;
};

export function useMyListings(): MyListingsResult {
  const [status, setStatus] = useState<ListingStatus>("active");
  const summaryQuery = useQuery(getOwnListingsSummaryOptions());
  const listingsQuery = useInfiniteQuery({
    ...listOwnListingsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
  });

  return { status, setStatus, summaryQuery, listingsQuery };
}
