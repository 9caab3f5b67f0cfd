import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ListingChatsScreen } from "@/components/chat/listing-chats-screen";

export default function ListingChatsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingChatsScreen listingId={id} />;
}
