import { useMutation, useQuery } from "@tanstack/react-query";

import {
  getAccountExportOptions,
  getAccountExportQueryKey,
  requestAccountExportMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useClientId } from "@/hooks/use-client-id";

const POLL_INTERVAL_MS = 3_000;

export function useAccountExport() {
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
