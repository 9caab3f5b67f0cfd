import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditChannelScreen } from "@/components/channel-moderation/channel-editor";

export default function EditChannelRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditChannelScreen channelId={id} />;
}
