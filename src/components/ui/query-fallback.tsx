import type { QueryObserverBaseResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { isNetworkError, isNotFoundError } from "@/api/errors";
import { ErrorState } from "@/components/ui/error-state";
import { NotFoundState } from "@/components/ui/not-found-state";
import { OfflineState } from "@/components/ui/offline-state";

export type QueryStatus = Pick<QueryObserverBaseResult, "isPaused" | "isFetching"> & {
  error: unknown;
  refetch: () => unknown;
};

type QueryFallbackProps = { query: QueryStatus; skeleton: ReactNode; notFound?: ReactNode };

/** The state of a query that has no data to show. */
export function QueryFallback({ query, skeleton, notFound }: QueryFallbackProps): ReactNode {
  const retryQuery = () => void query.refetch();

  if (isNotFoundError(query.error)) return notFound ?? <NotFoundState />;
  if (query.isFetching) return skeleton;
  if (query.isPaused || isNetworkError(query.error)) return <OfflineState onRetry={retryQuery} />;
  if (query.error) return <ErrorState error={query.error} onRetry={retryQuery} />;
  return skeleton;
}
