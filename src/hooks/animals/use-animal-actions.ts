import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getErrorCode, showErrorToast } from "@/api/errors";
import {
  archiveAnimalMutation,
  deleteAnimalMutation,
  restoreAnimalMutation,
  updateAnimalMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { openProofForm } from "@/hooks/proofs/proof-navigation";
import { useGoBack } from "@/hooks/use-go-back";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { removeSnapshots } from "@/state/animal-snapshots";
import { showToast } from "@/state/toast";
import { acceptsRecords } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { createDeleteAction, createEditAction } from "@/utils/menu-actions";

import { refreshAnimalQueries } from "./animal-cache";
import { openAnimalEditor } from "./animal-navigation";
import { useAnimalQuota } from "./use-animal-quota";

async function refreshAndShowToast(message: string): Promise<void> {
  await refreshAnimalQueries();
  showToast(message);
}

export function useAnimalActions(animal: ScheduledAnimal): {
  showMenu: () => void;
  restoreAnimal: () => void;
} {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { dialogs } = useServices();
  const { openWithinQuota } = useAnimalQuota();
  const { id, name, isBrumating } = animal;
  const path = { animal_id: id };

  const brumationMutation = useMutation({
    ...updateAnimalMutation(),
    onSuccess: (profile) =>
      refreshAndShowToast(
        t(`animals.actions.${profile.isBrumating ? "brumationStarted" : "brumationEnded"}`, {
          name,
        }),
      ),
  });
  const archiveMutation = useMutation({
    ...archiveAnimalMutation(),
    onSuccess: () => refreshAndShowToast(t("animals.actions.archived", { name })),
  });
  const restoreMutation = useMutation({
    ...restoreAnimalMutation(),
    onSuccess: () => refreshAndShowToast(t("animals.actions.restored", { name })),
    onError: (error) =>
      getErrorCode(error) === "animal_limit_reached"
        ? showUpgradePrompt("animals")
        : showErrorToast(error),
  });
  const deleteMutation = useMutation({
    ...deleteAnimalMutation(),
    onSuccess: () => {
      goBack();
      removeSnapshots((animalId) => animalId === id);
      return refreshAndShowToast(t("animals.actions.deleted", { name }));
    },
  });

  function restoreAnimal(): void {
    restoreMutation.mutate({ path });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("animals.actions.deleteTitle", { name }),
      message: t("animals.actions.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path });
  }

  const actions: (MenuAction | false)[] = [
    !animal.isReadOnly && createEditAction(() => openAnimalEditor(id)),
    !animal.archived && {
      label: t("animals.actions.createListing"),
      icon: "tag-outline",
      onSelect: () => router.navigate({ pathname: "/listings/new", params: { animalId: id } }),
    },
    {
      label: t("proofs.create"),
      icon: "file-certificate-outline",
      onSelect: () => openProofForm(id),
    },
    {
      label: t("animals.actions.addSimilar"),
      icon: "content-copy",
      onSelect: () => openWithinQuota({ pathname: "/animals/new", params: { templateId: id } }),
    },
    acceptsRecords(animal) && {
      label: t(isBrumating ? "animals.actions.endBrumation" : "animals.actions.startBrumation"),
      icon: "snowflake",
      onSelect: () => brumationMutation.mutate({ path, body: { isBrumating: !isBrumating } }),
    },
    animal.archived && {
      label: t("animals.actions.restore"),
      icon: "archive-arrow-up-outline",
      onSelect: restoreAnimal,
    },
    !animal.archived && {
      label: t("animals.actions.archive"),
      icon: "archive-outline",
      onSelect: () => archiveMutation.mutate({ path }),
    },
    createDeleteAction(confirmDeletion),
  ];

  return {
    showMenu: () =>
      dialogs.showMenu({ title: name, actions: actions.filter((action) => action !== false) }),
    restoreAnimal,
  };
}
