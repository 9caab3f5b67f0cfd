import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorCode, showErrorToast } from "@/api/errors";
import type { TransferOffer } from "@/api/generated";
import {
  acceptTransferMutation,
  declineTransferMutation,
  getTransferOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useServices } from "@/services/services-context";

import { refreshTransferQueries } from "./transfer-cache";

function isQuotaError(error: unknown): boolean {
  return getErrorCode(error) === "animal_limit_reached";
}

type TransferResult = {
  query: UseQueryResult<TransferOffer>;
  acceptTransfer: () => void;
  isAccepting: boolean;
  isQuotaFull: boolean;
  confirmDecline: () => Promise<void>;
  isDeclining: boolean;
};

export function useTransfer(transferId: string): TransferResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const request = { path: { transfer_id: transferId } };
  const options = getTransferOptions(request);
  const query = useQuery({ ...options, staleTime: 0 });

  function handleSettled(transfer: TransferOffer | undefined): void {
    if (transfer) queryClient.setQueryData(options.queryKey, transfer);
    void refreshTransferQueries();
  }

  const acceptMutation = useMutation({
    ...acceptTransferMutation(),
    onError: (error) => {
      if (!isQuotaError(error)) showErrorToast(error);
    },
    onSettled: handleSettled,
  });
  const declineMutation = useMutation({ ...declineTransferMutation(), onSettled: handleSettled });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("transfers.decline.title"),
      message: t("transfers.decline.message"),
      confirmLabel: t("transfers.decline.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) declineMutation.mutate(request);
  }

  return {
    query,
    acceptTransfer: () => acceptMutation.mutate(request),
    isAccepting: acceptMutation.isPending,
    isQuotaFull: isQuotaError(acceptMutation.error),
    confirmDecline,
    isDeclining: declineMutation.isPending,
  };
}
