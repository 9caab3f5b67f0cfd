import { useQuery } from "@tanstack/react-query";

import type { ChatSummary } from "@/api/generated";
import { getChatSummaryOptions } from "@/api/generated/@tanstack/react-query.gen";

const EMPTY_SUMMARY: ChatSummary = { unreadCount: 0, blockedConversationCount: 0 };

export function useChatSummary(): ChatSummary {
  return useQuery(getChatSummaryOptions()).data ?? EMPTY_SUMMARY;
}
