import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Handover } from "@/api/generated";
import {
  getHandoverOptions,
  offerTransferMutation,
  withdrawTransferMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";

import { refreshTransferQueries } from "./transfer-cache";

type HandoverResult = {
  query: UseQueryResult<Handover>;
  offerTransfer: () => void;
  withdrawTransfer: () => void;
  isPending: boolean;
};

export function useHandover(listingId: string): HandoverResult {
  const request = { path: { listing_id: listingId } };
  const options = getHandoverOptions(request);
  const query = useQuery({ ...options, staleTime: 0 });

  function handleSettled(handover: Handover | undefined): void {
    if (handover) queryClient.setQueryData(options.queryKey, handover);
    else void refreshTransferQueries();
  }

  const offerMutation = useMutation({ ...offerTransferMutation(), onSettled: handleSettled });
  const withdrawMutation = useMutation({ ...withdrawTransferMutation(), onSettled: handleSettled });

  return {
    query,
    offerTransfer: () => offerMutation.mutate(request),
    withdrawTransfer: () => withdrawMutation.mutate(request),
    isPending: offerMutation.isPending || withdrawMutation.isPending,
  };
}
