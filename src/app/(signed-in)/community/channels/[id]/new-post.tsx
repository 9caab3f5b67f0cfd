import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewPostScreen } from "@/components/community/post-editor";

export default function NewPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewPostScreen channelId={id} />;
}
