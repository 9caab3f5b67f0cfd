import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import type { ChatMessage } from "@/api/generated";
import { sendSocketEvent, useSocketConnect } from "@/api/socket";

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

function sendReadReceipt({ conversationId, sequence }: ChatMessage): void {
  // A lost receipt leaves the message unread, so it is sent again on the next connect or visit.
  sendSocketEvent("read", { conversationId, sequence }).catch(() => undefined);
}

/** Reports `message` and all before it as read while the user can see the screen. */
export function useReadReceipt(message: ChatMessage | undefined): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const unreadMessage = isFocused && isAppActive && !message?.readAt ? message : undefined;

  useEffect(() => {
    if (unreadMessage) sendReadReceipt(unreadMessage);
  }, [unreadMessage]);

  useSocketConnect(() => {
    if (unreadMessage) sendReadReceipt(unreadMessage);
  });
}
