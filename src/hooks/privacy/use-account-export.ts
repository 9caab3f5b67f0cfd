import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ExportOverview } from "@/api/generated";
import {
  getAccountExportOptions,
  getAccountExportQueryKey,
  requestAccountExportMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useClientId } from "@/hooks/use-client-id";

const POLL_INTERVAL_MS = 3_000;

type AccountExportResult = {
  query: UseQueryResult<ExportOverview>;
  isRequesting: boolean;
  requestExport: () => void;
};

export function useAccountExport(): AccountExportResult {
  const { getClientId, resetClientId } = useClientId();
  const query = useQuery({
    ...getAccountExportOptions(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.latestExport?.status === "pending" ? POLL_INTERVAL_MS : false,
  });
  const requestMutation = useMutation({
    ...requestAccountExportMutation(),
    onSuccess: (overview) => {
      resetClientId();
      queryClient.setQueryData(getAccountExportQueryKey(), overview);
    },
  });

  return {
    query,
    isRequesting: requestMutation.isPending,
    requestExport: () => requestMutation.mutate({ body: { clientId: getClientId() } }),
  };
}
