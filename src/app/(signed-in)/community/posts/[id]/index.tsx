import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ThreadScreen } from "@/components/community/thread-screen";

export default function ThreadRoute(): ReactElement {
  const { id, replyId, focus } = useLocalSearchParams<{
    id: string;
    replyId?: string;
    focus?: string;
  }>();
  return (
    <ThreadScreen
      key={id}
      postId={id}
      replyId={replyId}
      shouldFocusComposer={focus === "composer"}
    />
  );
}
