import { useInfiniteQuery } from "@tanstack/react-query";

import type { PageExpoDetail } from "@/api/generated";
import { listExposInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

export function useUpcomingExpos(): PagedQuery<PageExpoDetail> {
  return useInfiniteQuery({ ...listExposInfiniteOptions(), ...cursorPagination });
}
