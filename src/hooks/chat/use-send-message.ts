import { usePushPermissionPrompt } from "@/hooks/notifications/use-push-permission-prompt";

import { enqueueMessage } from "./message-write";
import type { Thread } from "./thread";

/** Returns a function that enqueues a message and offers push notifications for the reply. */
export function useSendMessage(thread: Thread): (text: string, imageFileName?: string) => void {
  const promptForPush = usePushPermissionPrompt();

  return (text, imageFileName) => {
    enqueueMessage(thread, text, imageFileName);
    void promptForPush("chat");
  };
}
