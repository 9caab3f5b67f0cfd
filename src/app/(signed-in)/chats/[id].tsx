import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ConversationScreen } from "@/components/chat/conversation-screen";

export default function ConversationRoute(): ReactElement {
  const { id, listingId } = useLocalSearchParams<{ id: string; listingId?: string }>();

  return <ConversationScreen id={id} listingId={listingId} />;
}
