import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { PageListingCard, PageSellerRating, SellerProfile } from "@/api/generated";
import {
  getSellerProfileOptions,
  listListingsInfiniteOptions,
  listSellerRatingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

export type SellerTab = "listings" | "ratings";

type SellerPageResult = {
  tab: SellerTab;
  setTab: (value: SellerTab) => void;
  profileQuery: UseQueryResult<SellerProfile>;
  listingsQuery: PagedQuery<PageListingCard>;
  ratingsQuery: PagedQuery<PageSellerRating>;
};

export function useSellerPage(userId: string, initialTab: SellerTab): SellerPageResult {
  const path = { user_id: userId };
  const [tab, setTab] = useState(initialTab);
  // Without a stale time, the notification of a rating never opens a page that lacks it.
  const profileQuery = useQuery({ ...getSellerProfileOptions({ path }), staleTime: 0 });
  const ratingsQuery = useInfiniteQuery({
    ...listSellerRatingsInfiniteOptions({ path }),
    ...cursorPagination,
    staleTime: 0,
  });
  const listingsQuery = useInfiniteQuery({
    ...listListingsInfiniteOptions({ query: { sellerId: userId } }),
    ...cursorPagination,
  });

  return { tab, setTab, profileQuery, listingsQuery, ratingsQuery };
}
