import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChannelIntro } from "@/components/community/channel-intro";
import { ChannelSkeleton, PostSkeleton } from "@/components/community/community-skeletons";
import { PostCard } from "@/components/community/post-card";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useChannel } from "@/hooks/community/use-channel";
import { getChannelName } from "@/utils/community";

export function ChannelScreen({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const { listRef, channelQuery, postsQuery } = useChannel(channelId);

  return (
    <Screen>
      <ScreenHeader
        title={
          channelQuery.data
            ? getChannelName(channelQuery.data)
            : t("community.channel.fallbackTitle")
        }
      />
      <QueryView query={channelQuery} skeleton={<ChannelSkeleton />}>
        {(channel) => (
          <>
            <PagedList
              ref={listRef}
              query={postsQuery}
              header={<ChannelIntro channel={channel} />}
              renderItem={(post) => <PostCard post={post} isPreview />}
              skeleton={<PostSkeleton />}
              emptyState={
                <EmptyState
                  isCompact
                  illustration="sun"
                  title={t("community.empty.posts.title")}
                  message={channel.isArchived ? undefined : t("community.empty.posts.message")}
                />
              }
              hasFloatingButton
              onRefresh={channelQuery.refetch}
            />
            {!channel.isArchived && (
              <FloatingActionButton
                icon="pencil-outline"
                label={t("community.channel.newPost")}
                onPress={() =>
                  router.navigate({
                    pathname: "/community/channels/[id]/new-post",
                    params: { id: channelId },
                  })
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
