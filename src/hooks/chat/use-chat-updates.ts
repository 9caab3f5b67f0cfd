import { invalidateOperations } from "@/api/query-client";
import { useSocketConnect, useSocketEvent } from "@/api/socket";
import { refreshAfterBlockChange } from "@/hooks/blocks/use-block-user";

import { cacheMessage, cacheReadReceipt, refreshChatQueries } from "./chat-cache";

/** Applies socket events to the cache, and fetches what was missed after each connect. */
export function useChatUpdates(): void {
  useSocketEvent("message:new", ({ message }) => {
    void cacheMessage(message);
    // A message often follows a change of the pinned listing, which has no event of its own.
    void invalidateOperations("getConversation");
  });
  useSocketEvent("message:changed", refreshChatQueries);
  useSocketEvent("read", cacheReadReceipt);
  useSocketEvent("block:changed", () => void refreshAfterBlockChange());
  useSocketConnect(refreshChatQueries);
}
