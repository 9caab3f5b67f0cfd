import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { blockUser, unblockUser, type UserSummary } from "@/api/generated";
import { queryClient } from "@/api/query-client";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

type BlockableUser = Pick<UserSummary, "id" | "displayName">;

type BlockActions = {
  /** Asks for confirmation, blocks `user` and calls `onBlocked`. */
  blockUser: (user: BlockableUser) => void;
  /** Asks for confirmation and deletes the block of `user`. */
  unblockUser: (user: BlockableUser) => void;
  isPending: boolean;
};

/** A block filters nearly every list, so all queries are refetched. */
export function refreshAfterBlockChange(): Promise<void> {
  return queryClient.invalidateQueries();
}

export function useBlockUser({ onBlocked }: { onBlocked?: () => void } = {}): BlockActions {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  async function confirmAndBlock({ id, displayName: name }: BlockableUser): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("blocks.block.title", { name }),
      message: t("blocks.block.message"),
      confirmLabel: t("blocks.block.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockUser({ path: { user_id: id } });
    showToast(t("blocks.block.result", { name }));
    onBlocked?.();
    await refreshAfterBlockChange();
  }

  async function confirmAndUnblock({ id, displayName: name }: BlockableUser): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("blocks.unblock.title", { name }),
      message: t("blocks.unblock.message"),
      confirmLabel: t("blocks.unblock.action"),
    });
    if (!isConfirmed) return;
    await unblockUser({ path: { user_id: id } });
    showToast(t("blocks.unblock.result", { name }));
    await refreshAfterBlockChange();
  }

  const blockMutation = useMutation({ mutationFn: confirmAndBlock });
  const unblockMutation = useMutation({ mutationFn: confirmAndUnblock });

  return {
    blockUser: (user) => blockMutation.mutate(user),
    unblockUser: (user) => unblockMutation.mutate(user),
    isPending: blockMutation.isPending || unblockMutation.isPending,
  };
}
