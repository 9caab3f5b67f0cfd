import type { MessageRow } from "@/hooks/chat/message-rows";
import { i18n } from "@/i18n";

/** Returns the text of a message, or what stands for it if it has none. */
export function getMessagePreview({ text, message }: MessageRow): string {
  if (message?.isRemoved) return i18n.t("chat.message.removed");
  return text || i18n.t("chat.message.photo");
}
