import { router } from "expo-router";

import { i18n } from "@/i18n";
import type { Dialogs } from "@/services/dialogs";
import { ANIMAL_SORT_ORDERS, animalSettings$ } from "@/state/animal-settings";

export function showSortMenu(dialogs: Dialogs): void {
  const currentOrder = animalSettings$.sortOrder.peek();
  dialogs.showMenu({
    // The iOS action sheet has no icons, so only the title names the current order there.
    title: i18n.t("animals.list.currentSortOrder", {
      order: i18n.t(`animals.list.sortOrders.${currentOrder}`),
    }),
    actions: ANIMAL_SORT_ORDERS.map((order) => ({
      label: i18n.t(`animals.list.sortOrders.${order}`),
      icon: order === currentOrder ? "radiobox-marked" : "radiobox-blank",
      onSelect: () => animalSettings$.sortOrder.set(order),
    })),
  });
}

export function showListMenu(dialogs: Dialogs): void {
  const isGrid = animalSettings$.layout.peek() === "grid";
  dialogs.showMenu({
    actions: [
      {
        label: i18n.t(isGrid ? "animals.list.show.list" : "animals.list.show.grid"),
        icon: isGrid ? "format-list-bulleted" : "view-grid-outline",
        onSelect: () => animalSettings$.layout.set(isGrid ? "list" : "grid"),
      },
      {
        label: i18n.t("animals.selection.open"),
        icon: "checkbox-multiple-marked-outline",
        onSelect: () => router.navigate("/animals/selection"),
      },
      {
        label: i18n.t("records.round.title"),
        icon: "silverware-fork-knife",
        onSelect: () => router.navigate("/animals/feeding-round"),
      },
      {
        label: i18n.t("proofs.list.title"),
        icon: "file-certificate-outline",
        onSelect: () => router.navigate("/proofs"),
      },
      {
        label: i18n.t("animals.archive.title"),
        icon: "archive-outline",
        onSelect: () => router.navigate("/animals/archive"),
      },
    ],
  });
}
