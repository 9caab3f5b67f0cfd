import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { ClutchDetail } from "@/api/generated";
import {
  deleteClutchMutation,
  failClutchMutation,
  reopenClutchMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAnimalQuota } from "@/hooks/animals/use-animal-quota";
import { useGoBack } from "@/hooks/use-go-back";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { getClutchKind, getClutchTitle } from "@/utils/breeding";
import { createDeleteAction, createEditAction } from "@/utils/menu-actions";

import { refreshBreedingQueries, cacheClutch } from "./breeding-cache";

type ClutchActionsResult = {
  showMenu: () => void;
  openHatchSheet: () => void;
  openHatchlingsSheet: () => void;
  openMating: () => void;
};

export function useClutchActions(clutch: ClutchDetail): ClutchActionsResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { dialogs } = useServices();
  const { openWithinQuota } = useAnimalQuota();
  const { id, actions, status, missingProfileCount } = clutch;
  const path = { clutch_id: id };
  const title = getClutchTitle(clutch);

  const failMutation = useMutation({ ...failClutchMutation(), onSuccess: cacheClutch });
  const reopenMutation = useMutation({ ...reopenClutchMutation(), onSuccess: cacheClutch });
  const deleteMutation = useMutation({
    ...deleteClutchMutation(),
    onSuccess: () => {
      goBack();
      showToast(t(`breeding.${getClutchKind(clutch)}.deleted`));
      return refreshBreedingQueries();
    },
  });

  function openHatchSheet(): void {
    router.navigate({ pathname: "/sheets/hatch", params: { clutchId: id } });
  }

  async function confirmFailure(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("breeding.actions.failTitle"),
      message: t("breeding.actions.failMessage"),
      confirmLabel: t("breeding.actions.failConfirm"),
    });
    if (isConfirmed) failMutation.mutate({ path });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("breeding.actions.deleteTitle", { title }),
      message: t("breeding.actions.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path });
  }

  const menuActions: (MenuAction | false)[] = [
    createEditAction(() => router.navigate({ pathname: "/clutches/[id]/edit", params: { id } })),
    status === "hatched" &&
      actions.includes("record_hatch") && {
        label: t("breeding.hatch.correct"),
        icon: "egg-outline",
        onSelect: openHatchSheet,
      },
    actions.includes("fail") && {
      label: t("breeding.actions.fail"),
      icon: "egg-off-outline",
      onSelect: confirmFailure,
    },
    actions.includes("reopen") && {
      label: t("breeding.actions.reopen"),
      icon: "restore",
      onSelect: () => reopenMutation.mutate({ path }),
    },
    createDeleteAction(confirmDeletion),
  ];

  return {
    showMenu: () =>
      dialogs.showMenu({ title, actions: menuActions.filter((action) => action !== false) }),
    openHatchSheet,
    openHatchlingsSheet: () =>
      openWithinQuota(
        { pathname: "/sheets/hatchlings", params: { clutchId: id } },
        missingProfileCount,
      ),
    openMating: () =>
      router.navigate({ pathname: "/matings/[id]", params: { id: clutch.matingId } }),
  };
}
