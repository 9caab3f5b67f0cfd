import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { sharePedigrees, type AnimalProfile } from "@/api/generated";
import type { ButtonAction } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { formatDecimal } from "@/utils/format-number";

import { syncAnimals } from "./animal-sync";
import { husbandryRequest, saveHusbandry, type HusbandryInput } from "./husbandry-request";

const MAX_CHANGED_COUNT = 2000;
const MAX_LABEL_COUNT = 105;

type SelectionAction = ButtonAction & { icon: IconName };

/** The actions that apply to all of `animals`. `onCompleted` runs after each successful one. */
export function useSelectionActions(
  animals: AnimalProfile[],
  onCompleted: () => void,
): SelectionAction[] {
  const { t } = useTranslation();
  const { dialogs, sharing } = useServices();
  const animalIds = animals.map(({ id }) => id);
  const areAllBrumating = animals.length > 0 && animals.every((animal) => animal.isBrumating);

  async function editField(field: HusbandryInput["field"]): Promise<void> {
    if (await husbandryRequest.open({ field, animals })) onCompleted();
  }

  async function shareLabels(): Promise<void> {
    if (animals.some((animal) => animal.shareToken === null)) {
      const isConfirmed = await dialogs.confirm({
        title: t("animals.selection.shareTitle"),
        message: t("animals.selection.shareMessage"),
        confirmLabel: t("animals.selection.shareConfirm"),
      });
      if (!isConfirmed) return;
      await sharePedigrees({ body: { animalIds } });
      void syncAnimals();
    }
    await sharing.shareFile({
      path: `/pedigree-shares/labels?${animalIds.map((id) => `animalId=${id}`).join("&")}`,
      name: `${t("animals.selection.labels")}.pdf`,
      mimeType: "application/pdf",
    });
    onCompleted();
  }

  const brumationMutation = useMutation({ mutationFn: saveHusbandry, onSuccess: onCompleted });
  const labelsMutation = useMutation({ mutationFn: shareLabels });

  function runWithinLimit(limit: number, action: () => void): void {
    if (animals.length <= limit) action();
    else showToast(t("animals.selection.limitExceeded", { limit: formatDecimal(limit) }), "danger");
  }

  return [
    {
      label: t("animals.schedule.title"),
      icon: "calendar-edit",
      onPress: () => runWithinLimit(MAX_CHANGED_COUNT, () => editField("feedingIntervalDays")),
    },
    {
      label: t("animals.selection.enclosure"),
      icon: "home-switch-outline",
      onPress: () => runWithinLimit(MAX_CHANGED_COUNT, () => editField("enclosure")),
    },
    {
      label: t(`animals.selection.${areAllBrumating ? "endBrumation" : "startBrumation"}`),
      icon: areAllBrumating ? "white-balance-sunny" : "snowflake",
      isLoading: brumationMutation.isPending,
      onPress: () =>
        runWithinLimit(MAX_CHANGED_COUNT, () =>
          brumationMutation.mutate({ animalIds, isBrumating: !areAllBrumating }),
        ),
    },
    {
      label: t("animals.selection.labels"),
      icon: "qrcode",
      isLoading: labelsMutation.isPending,
      onPress: () => runWithinLimit(MAX_LABEL_COUNT, labelsMutation.mutate),
    },
  ];
}
