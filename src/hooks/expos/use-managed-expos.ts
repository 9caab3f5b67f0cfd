import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { PageExpoDetail } from "@/api/generated";
import { listManagedExposInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

export const EXPO_PERIODS = ["upcoming", "past"] as const;

type ManagedExposResult = {
  query: PagedQuery<PageExpoDetail>;
  period: (typeof EXPO_PERIODS)[number];
  setPeriod: (value: (typeof EXPO_PERIODS)[number]) => void;
};

export function useManagedExpos(): ManagedExposResult {
  const [period, setPeriod] = useState<(typeof EXPO_PERIODS)[number]>("upcoming");
  const query = useInfiniteQuery({
    ...listManagedExposInfiniteOptions({ query: { isPast: period === "past" } }),
    ...cursorPagination,
  });

  return { query, period, setPeriod };
}
