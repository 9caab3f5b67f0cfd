import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { translateErrorCode } from "@/api/errors";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { retryWrite } from "@/state/outbox";
import { openReportSheet } from "@/state/report";
import { showToast } from "@/state/toast";

import type { MessageRow } from "./message-rows";
import { useDiscardMessage } from "./use-discard-message";

/** Returns the function that opens the menu of `row`, or `undefined` if it has no actions. */
export function useMessageMenu({
  text,
  status,
  message,
  pendingMessage,
}: MessageRow): (() => void) | undefined {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const discardMessage = useDiscardMessage();
  const actions: MenuAction[] = [];

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t("chat.message.copied"));
  }

  if (pendingMessage && status === "failed") {
    actions.push({
      label: t("chat.message.retry"),
      icon: "refresh",
      onSelect: () => retryWrite(pendingMessage.clientId),
    });
  }
  if (text) {
    actions.push({
      label: t("chat.message.copy"),
      icon: "content-copy",
      onSelect: () => void copyText(),
    });
  }
  if (pendingMessage && status === "failed") {
    actions.push({
      label: t("chat.message.discard"),
      icon: "trash-can-outline",
      isDestructive: true,
      onSelect: () => discardMessage(pendingMessage.clientId),
    });
  }
  if (message && status === null && !message.isRemoved) {
    actions.push({
      label: t("chat.message.report"),
      icon: "flag-outline",
      onSelect: () => openReportSheet({ targetType: "message", targetId: message.id }),
    });
  }

  const title = pendingMessage?.errorCode
    ? translateErrorCode(pendingMessage.errorCode)
    : undefined;
  return actions.length > 0 ? () => dialogs.showMenu({ title, actions }) : undefined;
}
