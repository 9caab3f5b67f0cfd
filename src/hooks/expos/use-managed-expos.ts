import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { PageExpoDetail } from "@/api/generated";
import { listManagedExposInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";

export const EXPO_PERIODS = ["upcoming", "past"] as const;

type ExpoPeriod = (typeof EXPO_PERIODS)[number];

type ManagedExposResult = {
  query: PagedQuery<PageExpoDetail>;
  period: ExpoPeriod;
  setPeriod: (value: ExpoPeriod) => void;
};

export function useManagedExpos(): ManagedExposResult {
  const [period, setPeriod] = useState<ExpoPeriod>("upcoming");
  const query = useInfiniteQuery({
    ...listManagedExposInfiniteOptions({ query: { isPast: period === "past" } }),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });

  return { query, period, setPeriod };
}
