import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import type {
  ChatConversation,
  ChatMessage,
  ListConversationsResponse,
  ListMessagesResponse,
  ReadEvent,
} from "@/api/generated";
import {
  getChatSummaryQueryKey,
  getConversationOptions,
  getListingConversationOptions,
  listConversationsInfiniteQueryKey,
  listMessagesInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { flattenPages } from "@/api/pagination";
import { queryClient, type OperationId } from "@/api/query-client";

type MessagePages = InfiniteData<ListMessagesResponse>;

const CHAT_OPERATION_IDS: OperationId[] = [
  "listConversations",
  "getChatSummary",
  "getConversation",
  "getListingConversation",
  "listMessages",
];

function getMessagesKey(conversationId: string): QueryKey {
  return listMessagesInfiniteQueryKey({ path: { conversation_id: conversationId } });
}

/** Invalidation alone keeps a query's first request, whose response can predate the change. */
async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function refreshThreadLists(): void {
  void restartQueries(listConversationsInfiniteQueryKey());
  void restartQueries(getChatSummaryQueryKey());
}

export function refreshChatQueries(): void {
  for (const _id of CHAT_OPERATION_IDS) void restartQueries([{ _id }]);
}

/** Returns `null` if the cache lacks messages that precede `message`. */
function insertMessage(data: MessagePages | undefined, message: ChatMessage): MessagePages | null {
  const [newestPage = { items: [], nextCursor: null }, ...olderPages] = data?.pages ?? [];
  const lastSequence = newestPage.items[0]?.sequence ?? 0;
  if (data && message.sequence <= lastSequence) return data;
  if (message.sequence > lastSequence + 1) return null;
  return {
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    pageParams: data?.pageParams ?? [{}],
  };
}

/** Writes `data`, and refetches if it is `null` or if the write would hide a due refetch. */
async function writeMessages(queryKey: QueryKey, data: MessagePages | null): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  if (data) queryClient.setQueryData(queryKey, data);
  if (!data || state?.isInvalidated || state?.fetchStatus === "fetching") {
    await restartQueries(queryKey);
  }
}

export async function cacheMessage(message: ChatMessage): Promise<void> {
  const queryKey = getMessagesKey(message.conversationId);
  refreshThreadLists();
  await writeMessages(queryKey, insertMessage(queryClient.getQueryData(queryKey), message));
}

export function cacheReadReceipt({ conversationId, readerId, sequence, readAt }: ReadEvent): void {
  const queryKey = getMessagesKey(conversationId);
  const data = queryClient.getQueryData<MessagePages>(queryKey);
  const applyReceipt = (message: ChatMessage): ChatMessage =>
    message.senderId !== readerId && message.sequence <= sequence && !message.readAt
      ? { ...message, readAt }
      : message;
  const pages = data?.pages.map((page) => ({ ...page, items: page.items.map(applyReceipt) }));

  refreshThreadLists();
  void writeMessages(queryKey, data && pages ? { ...data, pages } : null);
}

export function cacheConversation(conversation: ChatConversation): void {
  const { queryKey } = getConversationOptions({ path: { conversation_id: conversation.id } });
  queryClient.setQueryData(queryKey, conversation);
}

export function cacheListingConversation(conversation: ChatConversation): void {
  const path = { listing_id: conversation.listing.id };
  queryClient.setQueryData(getListingConversationOptions({ path }).queryKey, { conversation });
}

/** Searches the cached thread lists, so that a conversation opens at once and also offline. */
export function findListedConversation(
  isMatch: (conversation: ChatConversation) => boolean,
): ChatConversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ListConversationsResponse>>({
      queryKey: listConversationsInfiniteQueryKey(),
    })
    .flatMap(([, data]) => flattenPages(data))
    .find(isMatch);
}
