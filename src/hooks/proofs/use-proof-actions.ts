import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "@/api/errors";
import type { OwnProof } from "@/api/generated";
import { revokeProofMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { openReportSheet } from "@/state/report";

import { refreshProofQueries } from "./proof-cache";
import { openProofForm } from "./proof-navigation";

type ProofActionsResult = {
  showMenu: (proof: OwnProof) => void;
  isRevoking: boolean;
  sharePdf: (proof: OwnProof) => void;
  isSharing: boolean;
};

export function useProofActions(): ProofActionsResult {
  const { t } = useTranslation();
  const { dialogs, sharing } = useServices();

  const revokeMutation = useMutation({
    ...revokeProofMutation(),
    onSettled: (proof) => refreshProofQueries(proof),
  });
  const sharePdfMutation = useMutation({
    mutationFn: ({ pdfId, number }: OwnProof) =>
      sharing.shareFile({
        path: `/media/${pdfId}/original`,
        name: `${t("proofs.title")} ${number}.pdf`,
        mimeType: "application/pdf",
      }),
  });

  async function confirmRevocation({ id }: OwnProof): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("proofs.revoke.title"),
      message: t("proofs.revoke.message"),
      confirmLabel: t("proofs.revoke.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate({ path: { proof_id: id } });
  }

  function showMenu(proof: OwnProof): void {
    const { id, url, number, animalId, isRevoked } = proof;
    const isIssuer = proof.role === "issuer";
    const actions: (MenuAction | false)[] = [
      {
        label: t("proofs.actions.shareLink"),
        icon: "link-variant",
        onSelect: () => sharing.shareLink({ url, title: number }).catch(showErrorToast),
      },
      !!animalId && {
        label: t("proofs.actions.openAnimal"),
        icon: "card-account-details-outline",
        onSelect: () => router.navigate(`/animals/${animalId}`),
      },
      isIssuer &&
        !!animalId && {
          label: t(isRevoked ? "proofs.actions.reissue" : "proofs.actions.correct"),
          icon: "pencil-outline",
          onSelect: () => openProofForm(animalId, id),
        },
      isIssuer &&
        !isRevoked && {
          label: t("proofs.actions.revoke"),
          icon: "cancel",
          isDestructive: true,
          onSelect: () => confirmRevocation(proof),
        },
      !isIssuer && {
        label: t("proofs.actions.report"),
        icon: "flag-outline",
        onSelect: () => openReportSheet({ targetType: "proof", targetId: id }),
      },
    ];
    dialogs.showMenu({ title: number, actions: actions.filter((action) => action !== false) });
  }

  return {
    showMenu,
    isRevoking: revokeMutation.isPending,
    sharePdf: sharePdfMutation.mutate,
    isSharing: sharePdfMutation.isPending,
  };
}
