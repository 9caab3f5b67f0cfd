import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { listMessagesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, flattenPages } from "@/api/pagination";
import { useAccount } from "@/hooks/use-account";
import { usePendingWrites } from "@/state/outbox";

import { buildMessageRows, type MessageRow } from "./message-rows";
import { messageWrite } from "./message-write";
import { getThreadKey, type Thread } from "./thread";
import { useReadReceipt } from "./use-read-receipt";

type Messages = { rows: MessageRow[]; query: UseInfiniteQueryResult<unknown, unknown> };

/** Returns the stored and pending messages of `thread`, and marks the received ones as read. */
export function useMessages(thread: Thread): Messages {
  const account = useAccount();
  const pendingMessages = usePendingWrites(messageWrite, getThreadKey(thread));
  const query = useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path: { conversation_id: thread.id ?? "" } }),
    ...cursorPagination,
    enabled: thread.id !== null,
    staleTime: 0,
  });

  const messages = flattenPages(query.data);
  const lastReceivedMessage = messages.find((message) => message.senderId !== account.id);
  useReadReceipt(lastReceivedMessage);

  return { rows: buildMessageRows(messages, pendingMessages, account.id), query };
}
