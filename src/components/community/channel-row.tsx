import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ChannelListItem } from "@/api/generated";
import { ChannelThumbnail } from "@/components/community/channel-thumbnail";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { openChannel } from "@/hooks/community/community-routes";
import { formatPostCount, getChannelDescription, getChannelName } from "@/utils/community";

export function ChannelRow({ channel }: { channel: ChannelListItem }): ReactElement {
  const { t } = useTranslation();
  const { latestPostExcerpt, newPostCount } = channel;
  const subtitle = latestPostExcerpt ?? getChannelDescription(channel);

  return (
    <ListRow
      leading={<ChannelThumbnail channel={channel} photoId={channel.coverPhotoId} />}
      title={getChannelName(channel)}
      subtitle={subtitle || t("community.photoOnly")}
      subtitleLineCount={1}
      accessory={
        newPostCount.value > 0 && (
          <Pill
            tone="accent"
            label={t("community.newPosts", { amount: formatPostCount(newPostCount) })}
          />
        )
      }
      onPress={() => openChannel(channel.id)}
    />
  );
}
