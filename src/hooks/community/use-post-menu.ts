import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { deletePost, type PostAction, type PostSummary } from "@/api/generated";
import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { refreshPostQueries } from "@/hooks/community/community-cache";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { openReportSheet } from "@/state/report";
import { showToast } from "@/state/toast";
import { createDeleteAction, createEditAction } from "@/utils/menu-actions";

/** Returns the function that opens the menu of `post`. */
export function usePostMenu(post: PostSummary, onHidden?: () => void): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { blockUser } = useBlockUser({ onBlocked: onHidden });
  const { author } = post;
  const kind = post.parentId ? "reply" : "post";

  const deleteMutation = useMutation({
    // The id is an argument, because the list can recycle the row while its menu is open.
    mutationFn: async (postId: string) => {
      const isConfirmed = await dialogs.confirm({
        title: t(`community.delete.${kind}.title`),
        message: t(`community.delete.${kind}.message`),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletePost({ path: { post_id: postId } });
      showToast(t(`community.delete.${kind}.result`));
      onHidden?.();
      await refreshPostQueries();
    },
  });

  const menuActions: Record<PostAction, MenuAction> = {
    edit: createEditAction(() =>
      router.navigate({ pathname: "/community/posts/[id]/edit", params: { id: post.id } }),
    ),
    delete: createDeleteAction(() => deleteMutation.mutate(post.id)),
    report: {
      label: t("community.report"),
      icon: "flag-outline",
      onSelect: () => openReportSheet({ targetType: "post", targetId: post.id }),
    },
  };

  const actions = post.actions.map((action) => menuActions[action]);
  if (author && post.actions.includes("report")) {
    actions.push({
      label: t("community.blockAuthor"),
      icon: "account-cancel-outline",
      isDestructive: true,
      onSelect: () => blockUser(author),
    });
  }

  return () => dialogs.showMenu({ actions });
}
