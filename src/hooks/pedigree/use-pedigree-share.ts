import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getApiUrl } from "@/api/api-url";
import { showErrorToast } from "@/api/errors";
import type { AnimalProfile } from "@/api/generated";
import {
  sharePedigreeMutation,
  withdrawPedigreeShareMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import type { ButtonAction } from "@/components/ui/button";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

type PedigreeShareResult = {
  /** Valid only while the animal has a `shareToken`. */
  url: string;
  createAction: ButtonAction;
  linkAction: ButtonAction;
  labelAction: ButtonAction;
  withdrawAction: ButtonAction;
};

/** Builds the link from the stored animal, because expos often have no reception. */
export function usePedigreeShare({ id, name, shareToken }: AnimalProfile): PedigreeShareResult {
  const { t } = useTranslation();
  const { dialogs, sharing } = useServices();
  const request = { path: { animal_id: id } };
  const url = `${getApiUrl()}/share/pedigree/${shareToken}`;

  const createMutation = useMutation({ ...sharePedigreeMutation(), onSuccess: syncAnimals });
  const withdrawMutation = useMutation({
    ...withdrawPedigreeShareMutation(),
    onSuccess: async () => {
      await syncAnimals();
      showToast(t("pedigree.share.withdrawn"));
    },
  });
  const labelMutation = useMutation({
    mutationFn: () =>
      sharing.shareFile({
        path: `/animals/${id}/share/label`,
        name: `${t("pedigree.share.label")} ${name}.png`,
        mimeType: "image/png",
      }),
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("pedigree.share.withdrawTitle"),
      message: t("pedigree.share.withdrawMessage"),
      confirmLabel: t("pedigree.share.withdrawConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate(request);
  }

  return {
    url,
    createAction: {
      label: t("pedigree.share.create"),
      icon: "qrcode",
      isLoading: createMutation.isPending,
      onPress: () => createMutation.mutate(request),
    },
    linkAction: {
      label: t("pedigree.share.shareLink"),
      icon: "share-variant-outline",
      onPress: () => sharing.shareLink({ url, title: t("pedigree.title") }).catch(showErrorToast),
    },
    labelAction: {
      label: t("pedigree.share.shareLabel"),
      icon: "printer-outline",
      isLoading: labelMutation.isPending,
      onPress: () => labelMutation.mutate(),
    },
    withdrawAction: {
      label: t("pedigree.share.withdraw"),
      isLoading: withdrawMutation.isPending,
      onPress: confirmWithdrawal,
    },
  };
}
