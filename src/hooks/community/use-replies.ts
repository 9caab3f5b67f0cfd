import type { FlashListRef } from "@shopify/flash-list";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useRef, type RefObject } from "react";

import type { PostSummary, ReplyPage } from "@/api/generated";
import { listRepliesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, flattenPages, type PagedQuery } from "@/api/pagination";
import { spacing } from "@/constants/theme";

type RepliesResult = {
  listRef: RefObject<FlashListRef<PostSummary> | null>;
  repliesQuery: PagedQuery<ReplyPage>;
  hasSkippedReplies: boolean;
  isReplyMissing: boolean;
};

/** Loads the replies around `replyId`, or from the start without it, and scrolls to that reply. */
export function useReplies(postId: string, replyId: string | undefined): RepliesResult {
  const listRef = useRef<FlashListRef<PostSummary>>(null);
  const repliesQuery = useInfiniteQuery({
    ...listRepliesInfiniteOptions({ path: { post_id: postId }, query: { replyId } }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const replyIndex = flattenPages(repliesQuery.data).findIndex(({ id }) => id === replyId);
  const isLoaded = repliesQuery.isSuccess && !repliesQuery.isPlaceholderData;

  useEffect(() => {
    if (replyIndex === -1) return;
    // The offset leaves the end of the previous reply visible.
    void listRef.current?.scrollToIndex({
      index: replyIndex,
      viewOffset: -spacing.xxxl,
      animated: false,
    });
  }, [replyId, replyIndex]);

  return {
    listRef,
    repliesQuery,
    hasSkippedReplies: repliesQuery.data?.pages[0]?.hasSkippedReplies ?? false,
    isReplyMissing: !!replyId && isLoaded && replyIndex === -1,
  };
}
