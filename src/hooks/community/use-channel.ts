import type { FlashListRef } from "@shopify/flash-list";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useRef, type RefObject } from "react";

import {
  followChannel,
  unfollowChannel,
  type ChannelDetail,
  type PagePostSummary,
  type PostSummary,
} from "@/api/generated";
import {
  getChannelOptions,
  listPostsInfiniteOptions,
  markChannelReadMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { invalidateOperations } from "@/api/query-client";
import { useAccount } from "@/hooks/use-account";

type ChannelResult = {
  listRef: RefObject<FlashListRef<PostSummary> | null>;
  channelQuery: UseQueryResult<ChannelDetail>;
  postsQuery: PagedQuery<PagePostSummary>;
};

export function useChannel(channelId: string): ChannelResult {
  const account = useAccount();
  const path = { channel_id: channelId };
  const channelQuery = useQuery(getChannelOptions({ path }));
  const postsQuery = useInfiniteQuery({
    ...listPostsInfiniteOptions({ path }),
    ...cursorPagination,
    // The channel list may already count posts that the cached pages lack.
    staleTime: 0,
  });
  const newestPost = postsQuery.data?.pages[0]?.items[0];
  useReadPosition(channelId, channelQuery.data?.isFollowed ? newestPost?.createdAt : undefined);

  // A post can be written from anywhere in the list, but appears at its top.
  const listRef = useRef<FlashListRef<PostSummary>>(null);
  const ownPostId = newestPost?.author?.id === account.id ? newestPost.id : undefined;
  useEffect(() => {
    if (ownPostId) listRef.current?.scrollToTop();
  }, [ownPostId]);

  return { listRef, channelQuery, postsQuery };
}

function useReadPosition(channelId: string, readUntil: string | undefined): void {
  const { mutate } = useMutation({
    ...markChannelReadMutation(),
    onSuccess: () => invalidateOperations("listChannels"),
    // No toast: the user did not start this request, and the next visit repeats it.
    onError: undefined,
  });

  useEffect(() => {
    if (readUntil) mutate({ path: { channel_id: channelId }, body: { readUntil } });
  }, [channelId, readUntil, mutate]);
}

export function useFollowToggle({
  id,
  isFollowed,
}: ChannelDetail): UseMutationResult<unknown, Error, void> {
  const sendRequest = isFollowed ? unfollowChannel : followChannel;

  return useMutation({
    mutationFn: () => sendRequest({ path: { channel_id: id } }),
    onSuccess: () => invalidateOperations("getChannel", "listChannels"),
  });
}
