import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { activeConversationId$ } from "@/state/active-conversation";

/** Publishes `conversationId` as the active conversation while its screen is focused. */
export function useActiveConversation(conversationId: string | null): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    activeConversationId$.set(conversationId);
    return () => void activeConversationId$.set(null);
  }, [conversationId, isFocused]);
}
