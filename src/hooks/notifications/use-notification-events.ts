import { AppState } from "react-native";

import type { NotificationPayload } from "@/api/generated";
import { useSocketConnect, useSocketEvent } from "@/api/socket";
import { useServices } from "@/services/services-context";
import { activeConversationId$ } from "@/state/active-conversation";
import { getNotificationContent } from "@/utils/notification-content";

import { refreshAffectedQueries } from "./affected-queries";
import { refreshNotificationQueries } from "./notification-cache";

function isOnScreen(payload: NotificationPayload): boolean {
  if (AppState.currentState === "background") return false;
  // The report sheet shows its own receipt.
  if (payload.type === "report_receipt") return true;
  return payload.type === "chat" && payload.conversationId === activeConversationId$.peek();
}

/** Keeps the inbox current, and displays each new notification as a push message. */
export function useNotificationEvents(): void {
  const { push } = useServices();

  useSocketConnect(() => void refreshNotificationQueries());

  useSocketEvent("notification:new", ({ notification, isPushEnabled }) => {
    const { id, payload } = notification;
    void refreshNotificationQueries();
    refreshAffectedQueries(payload);
    if (isPushEnabled && !isOnScreen(payload)) {
      const { title, body } = getNotificationContent(notification);
      void push.display({ id, title, body, payload });
    }
  });

  useSocketEvent("notification:cleared", ({ notificationIds }) => {
    void refreshNotificationQueries();
    void push.dismiss(notificationIds);
  });
}
