import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import {
  followChannel,
  unfollowChannel,
  type ChannelDetail,
  type PagePostSummary,
} from "@/api/generated";
import {
  getChannelOptions,
  listPostsInfiniteOptions,
  markChannelReadMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { invalidateOperations } from "@/api/query-client";

type ChannelResult = {
  channelQuery: UseQueryResult<ChannelDetail>;
  postsQuery: PagedQuery<PagePostSummary>;
};

export function useChannel(channelId: string): ChannelResult {
  const path = { channel_id: channelId };
  const channelQuery = useQuery(getChannelOptions({ path }));
  const postsQuery = useInfiniteQuery({
    ...listPostsInfiniteOptions({ path }),
    ...cursorPagination,
    // The channel list may already count posts that the cached pages lack.
    staleTime: 0,
  });
  const newestPostTime = postsQuery.data?.pages[0]?.items[0]?.createdAt;
  useReadPosition(channelId, channelQuery.data?.isFollowed ? newestPostTime : undefined);

  return { channelQuery, postsQuery };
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
