import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import { listManagedExposInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";

export const EXPO_PERIODS = ["upcoming", "past"] as const;

export function useManagedExpos() {
  const [period, setPeriod] = useState<(typeof EXPO_PERIODS)[number]>("upcoming");
  const query = useInfiniteQuery({
    ...listManagedExposInfiniteOptions({ query: { isPast: period === "past" } }),
    ...cursorPagination,
  });

  return { query, period, setPeriod };
}
