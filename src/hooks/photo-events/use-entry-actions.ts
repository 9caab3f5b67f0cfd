import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { withdrawEventEntry, type EventEntryDetail } from "@/api/generated";
import type { ButtonAction } from "@/components/ui/button";
import { refreshEventQueries } from "@/hooks/community/community-cache";
import { openUserPage } from "@/hooks/community/community-routes";
import { useAccount } from "@/hooks/use-account";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { openReportSheet } from "@/state/report";
import { showToast } from "@/state/toast";

export function useWithdrawAction(entry: EventEntryDetail): ButtonAction {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await dialogs.confirm({
        title: t("photoEvents.withdraw.title"),
        message: entry.winner
          ? t("photoEvents.withdraw.winnerMessage")
          : t("photoEvents.withdraw.message"),
        confirmLabel: t("photoEvents.withdraw.confirm"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await withdrawEventEntry({ path: { event_id: entry.eventId } });
      showToast(t("photoEvents.withdraw.result"));
      await refreshEventQueries();
    },
  });

  return { label: t("photoEvents.withdraw.action"), isLoading: isPending, onPress: () => mutate() };
}

/** Returns the function that opens the menu of `entry`. */
export function useEntryMenu(entry: EventEntryDetail): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const isOwnEntry = useAccount().id === entry.user.id;
  const { label, onPress } = useWithdrawAction(entry);

  const ownerActions: MenuAction[] = [
    { label, icon: "trash-can-outline", isDestructive: true, onSelect: onPress },
  ];
  const visitorActions: MenuAction[] = [
    {
      label: t("photoEvents.openProfile"),
      icon: "account-outline",
      onSelect: () => openUserPage(entry.user.id),
    },
    {
      label: t("community.report"),
      icon: "flag-outline",
      onSelect: () => openReportSheet({ targetType: "event_entry", targetId: entry.id }),
    },
  ];

  return () =>
    dialogs.showMenu({
      title: t("photoEvents.photoBy", { name: entry.user.displayName }),
      actions: isOwnEntry ? ownerActions : visitorActions,
    });
}
