import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChannelScreen } from "@/components/community/channel-screen";

export default function ChannelRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChannelScreen channelId={id} />;
}
