import { useLocalSearchParams } from "expo-router";

import { ConversationScreen } from "@/components/chat/conversation-screen";

export default function ConversationRoute() {
  const { id, listingId } = useLocalSearchParams<{ id: string; listingId?: string }>();

  return <ConversationScreen id={id} listingId={listingId} />;
}
