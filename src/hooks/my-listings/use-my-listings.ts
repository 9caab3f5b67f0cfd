import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { ListingStatus } from "@/api/generated";
import {
  getOwnListingsSummaryOptions,
  listOwnListingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";

export function useMyListings() {
  const [status, setStatus] = useState<ListingStatus>("active");
  const summaryQuery = useQuery(getOwnListingsSummaryOptions());
  const listingsQuery = useInfiniteQuery({
    ...listOwnListingsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
  });

  return { status, setStatus, summaryQuery, listingsQuery };
}
