import { useInfiniteQuery } from "@tanstack/react-query";

import { listExposInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";

export function useUpcomingExpos() {
  return useInfiniteQuery({ ...listExposInfiniteOptions(), ...cursorPagination });
}
