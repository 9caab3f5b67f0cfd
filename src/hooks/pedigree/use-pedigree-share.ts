import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "@/api/errors";
import type { PedigreeShare } from "@/api/generated";
import {
  getPedigreeShareOptions,
  sharePedigreeMutation,
  withdrawPedigreeShareMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useAnimal } from "@/hooks/animals/use-animals";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import type { OwnAnimal } from "@/utils/animal";

type PedigreeShareResult = {
  query: UseQueryResult<PedigreeShare>;
  animal: OwnAnimal | undefined;
  share: PedigreeShare | undefined;
  isCreating: boolean;
  isWithdrawing: boolean;
  createShare: () => void;
  shareLink: (url: string) => Promise<void>;
  confirmWithdrawal: () => Promise<void>;
};

export function usePedigreeShare(animalId: string): PedigreeShareResult {
  const { t } = useTranslation();
  const { dialogs, sharing } = useServices();
  const { animal } = useAnimal(animalId);
  const request = { path: { animal_id: animalId } };
  const shareOptions = getPedigreeShareOptions(request);
  // A breeder shows the code at expos, often without reception.
  const shareQuery = useQuery({ ...shareOptions, meta: ALWAYS_PERSISTED });

  function cacheShare(share: PedigreeShare): void {
    queryClient.setQueryData(shareOptions.queryKey, share);
    void syncAnimals();
  }

  const shareMutation = useMutation({ ...sharePedigreeMutation(), onSuccess: cacheShare });
  const withdrawMutation = useMutation({
    ...withdrawPedigreeShareMutation(),
    onSuccess: cacheShare,
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("pedigree.share.withdrawTitle"),
      message: t("pedigree.share.withdrawMessage"),
      confirmLabel: t("pedigree.share.withdrawConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawMutation.mutate(request, {
        onSuccess: () => showToast(t("pedigree.share.withdrawn")),
      });
    }
  }

  return {
    query: shareQuery,
    animal,
    share: shareQuery.data,
    isCreating: shareMutation.isPending,
    isWithdrawing: withdrawMutation.isPending,
    createShare: () => shareMutation.mutate(request),
    shareLink: (url: string) =>
      sharing.shareLink({ url, title: t("pedigree.title") }).catch(showErrorToast),
    confirmWithdrawal,
  };
}
