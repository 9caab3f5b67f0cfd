import { useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect } from "react";

import {
  getConversationOptions,
  getListingConversationOptions,
  getListingOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import type { QueryStatus } from "@/components/ui/query-fallback";
import { useAccount } from "@/hooks/use-account";

import { findListedConversation } from "./chat-cache";
import { createNewThread, NEW_CONVERSATION_ID, type Thread } from "./thread";

export type ThreadParams = { id: string; listingId?: string };

/** Loads the route's thread. A new thread's route takes the conversation's id once that exists. */
export function useThread({
  id,
  listingId = "",
}: ThreadParams): QueryStatus & { data: Thread | undefined } {
  const account = useAccount();
  const navigation = useNavigation<{ setParams: (params: ThreadParams) => void }>();
  const isNew = id === NEW_CONVERSATION_ID;
  const listingOptions = { path: { listing_id: listingId } };

  const listingQuery = useQuery({ ...getListingOptions(listingOptions), enabled: isNew });
  const lookupQuery = useQuery({
    ...getListingConversationOptions(listingOptions),
    enabled: isNew,
  });
  const knownConversation =
    lookupQuery.data?.conversation ??
    findListedConversation((listed) =>
      isNew ? listed.listing.id === listingId : listed.id === id,
    );
  const conversationQuery = useQuery({
    ...getConversationOptions({ path: { conversation_id: id } }),
    enabled: !isNew,
    staleTime: 0,
  });

  const resolvedId = isNew ? knownConversation?.id : undefined;
  useEffect(() => {
    if (resolvedId) navigation.setParams({ id: resolvedId });
  }, [navigation, resolvedId]);

  if (!isNew) {
    const placeholder = knownConversation?.id === id ? knownConversation : undefined;
    return { ...conversationQuery, data: conversationQuery.data ?? placeholder };
  }
  const newThread = listingQuery.data && createNewThread(listingQuery.data, account.id);
  return { ...listingQuery, data: knownConversation ?? newThread };
}
