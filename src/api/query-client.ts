import { QueryClient } from "@tanstack/react-query";

import { onSessionEnd } from "@/state/session";

import { getErrorStatus, isNetworkError, showErrorToast } from "./errors";
import type * as operations from "./generated/sdk.gen";

export type OperationId = keyof typeof operations;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Garbage collection would remove the data that screens show offline.
      gcTime: Infinity,
      // Requests fail offline instead of pausing, so that screens can offer a retry.
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500,
    },
    mutations: { networkMode: "always", gcTime: 0, onError: showErrorToast },
  },
});

onSessionEnd(() => queryClient.clear());

/** Refetches the queries of `operationIds`, whatever their parameters. */
export async function invalidateOperations(...operationIds: OperationId[]): Promise<void> {
  await Promise.all(
    operationIds.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })),
  );
}

/** Refetches the queries on screen whose last request got no response. */
export function refetchUnansweredQueries(): Promise<void> {
  return queryClient.refetchQueries({
    type: "active",
    fetchStatus: "idle",
    predicate: (query) => isNetworkError(query.state.error),
  });
}
