import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PostDetail, PostSummary } from "@/api/generated";
import { getPostOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ThreadSkeleton } from "@/components/community/community-skeletons";
import { PostCard } from "@/components/community/post-card";
import { ReplyComposer } from "@/components/community/reply-composer";
import { ReplyRow } from "@/components/community/reply-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { KeyboardAvoidingContent } from "@/components/ui/keyboard-avoiding-content";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { openChannel } from "@/hooks/community/community-routes";
import { useReplies } from "@/hooks/community/use-replies";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useGoBack } from "@/hooks/use-go-back";
import { formatReplyCount, getChannelName } from "@/utils/community";

type ThreadScreenProps = { postId: string; replyId?: string; shouldFocusComposer: boolean };

export function ThreadScreen({
  postId,
  replyId,
  shouldFocusComposer,
}: ThreadScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...getPostOptions({ path: { post_id: postId } }), staleTime: 0 });
  const channel = query.data?.channel;

  return (
    <Screen>
      <KeyboardAvoidingContent>
        <ScreenHeader
          title={t("community.thread.title")}
          subtitle={channel && getChannelName(channel)}
          actions={
            channel && (
              <IconButton
                icon="forum-outline"
                label={t("community.openChannel")}
                onPress={() => openChannel(channel.id)}
              />
            )
          }
        />
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {(post) => (
            <Thread
              post={post}
              replyId={replyId}
              shouldFocusComposer={shouldFocusComposer}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      </KeyboardAvoidingContent>
    </Screen>
  );
}

type ThreadProps = {
  post: PostDetail;
  replyId?: string;
  shouldFocusComposer: boolean;
  onRefresh: () => unknown;
};

function Thread({ post, replyId, shouldFocusComposer, onRefresh }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [quotedReply, setQuotedReply] = useState<PostSummary | null>(null);
  const { listRef, repliesQuery, hasSkippedReplies, isReplyMissing } = useReplies(post.id, replyId);
  const { replyCount } = post;
  const highlightReply = useFocusGuard((id?: string) => router.setParams({ replyId: id }));
  const clearHighlight = () => highlightReply(undefined);

  const header = (
    <>
      {isReplyMissing && <Notice tone="neutral" message={t("community.thread.replyMissing")} />}
      <PostCard post={post} onHidden={goBack} />
      {replyCount.value > 0 && <Section caption={formatReplyCount(replyCount)} />}
      {hasSkippedReplies && (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-collapse-up"
          label={t("community.thread.showFromStart")}
          onPress={clearHighlight}
        />
      )}
    </>
  );

  const renderReply = (reply: PostSummary) => (
    <ReplyRow
      reply={reply}
      isHighlighted={reply.id === replyId}
      onQuote={post.canReply ? () => setQuotedReply(reply) : undefined}
      onHidden={() => {
        if (reply.id === replyId) clearHighlight();
        if (reply.id === quotedReply?.id) setQuotedReply(null);
      }}
    />
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={repliesQuery}
        isGrouped
        header={header}
        renderItem={renderReply}
        skeleton={<SkeletonList rowCount={2} />}
        emptyState={
          <EmptyState
            isCompact
            illustration="gecko"
            title={t("community.empty.replies.title")}
            message={post.canReply ? t("community.empty.replies.message") : undefined}
          />
        }
        onRefresh={onRefresh}
      />
      <BottomBar>
        {post.canReply ? (
          <ReplyComposer
            postId={post.id}
            autoFocus={shouldFocusComposer}
            quotedReply={quotedReply}
            onQuoteCleared={() => setQuotedReply(null)}
            onSent={highlightReply}
          />
        ) : (
          <Notice tone="neutral" icon="lock-outline" message={t("errors.thread_closed")} />
        )}
      </BottomBar>
    </>
  );
}
