import { listNotifications } from "@/api/generated";
import type { PushService } from "@/services/push";
import { showToast } from "@/state/toast";

/** Displays a chat push for the newest conversation in the inbox, as a push vendor would. */
export async function emitFakeChatPush(push: PushService): Promise<void> {
  const { data: inbox } = await listNotifications({ throwOnError: false });
  const payload = inbox?.items.find((item) => item.payload.type === "chat")?.payload;
  if (!payload) {
    showToast("Sign in as a user who has received a message.", "info");
    return;
  }
  await push.register();
  await push.display({
    id: "fake-chat-push",
    title: "Test push",
    body: "Tap to open the conversation.",
    payload,
  });
}
