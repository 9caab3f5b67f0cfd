import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PostSummary } from "@/api/generated";
import { IconButton } from "@/components/ui/icon-button";
import { usePostMenu } from "@/hooks/community/use-post-menu";

type PostMenuButtonProps = {
  post: PostSummary;
  /** Called after the user has deleted `post` or blocked its author. */
  onHidden?: () => void;
};

export function PostMenuButton({ post, onHidden }: PostMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const showMenu = usePostMenu(post, onHidden);

  return (
    <IconButton
      icon="dots-horizontal"
      variant="ghost"
      label={t("community.post.actions", { name: post.author?.displayName })}
      onPress={showMenu}
    />
  );
}
