import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { MatingDetail } from "@/api/generated";
import { deleteMatingMutation } from "@/api/generated/@tanstack/react-query.gen";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { getPairName } from "@/utils/breeding";
import { createDeleteAction, createEditAction } from "@/utils/menu-actions";

import { refreshBreedingQueries } from "./breeding-cache";

/** Returns a function that shows the menu. */
export function useMatingMenu(mating: MatingDetail): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { id } = mating;

  const deleteMutation = useMutation({
    ...deleteMatingMutation(),
    onSuccess: () => {
      // The previous screen can be one of the deleted clutches.
      router.dismissTo("/animals?segment=breeding");
      showToast(t("breeding.mating.deleted"));
      return refreshBreedingQueries();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("breeding.mating.deleteTitle"),
      message: t("breeding.mating.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path: { mating_id: id } });
  }

  return () =>
    dialogs.showMenu({
      title: getPairName(mating),
      actions: [
        createEditAction(() => router.navigate({ pathname: "/matings/[id]/edit", params: { id } })),
        createDeleteAction(confirmDeletion),
      ],
    });
}
