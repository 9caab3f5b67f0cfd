import type { ReactElement } from "react";

import type { UserSummary } from "@/api/generated";
import { buildMediaUrl } from "@/api/media";
import { Avatar } from "@/components/ui/avatar";
import { IconDisc } from "@/components/ui/icon-disc";

type UserAvatarProps = { user: UserSummary; size?: number };

export function UserAvatar({ user, size = 44 }: UserAvatarProps): ReactElement {
  if (user.isDeleted) return <IconDisc icon="account-off-outline" tone="neutral" size={size} />;

  const imageUrl = user.avatarId && buildMediaUrl(user.avatarId, "small");
  return <Avatar name={user.displayName} imageUrl={imageUrl} size={size} />;
}
