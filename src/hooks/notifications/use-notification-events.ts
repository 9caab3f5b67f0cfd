import { AppState } from "react-native";

import type { NotificationPayload } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";
import { useSocketConnect, useSocketEvent } from "@/api/socket";
import { refreshAfterModeration } from "@/hooks/moderation/moderation-cache";
import { refreshTransferQueries } from "@/hooks/transfers/transfer-cache";
import { useServices } from "@/services/services-context";
import { activeConversationId$ } from "@/state/active-conversation";
import { getNotificationContent } from "@/utils/notification-content";

import { invalidateNotifications } from "./notification-cache";

const ACCOUNT_CHANGE_TYPES: NotificationPayload["type"][] = [
  "rating_received",
  "subscription_ended",
  "verification_decision",
];

const TRANSFER_TYPES: NotificationPayload["type"][] = [
  "transfer_offer",
  "transfer_answer",
  "proof_update",
];

const MODERATION_TYPES: NotificationPayload["type"][] = [
  "listing_paused",
  "measure",
  "report_outcome",
];

function isOnScreen(payload: NotificationPayload): boolean {
  return (
    payload.type === "chat" &&
    payload.conversationId === activeConversationId$.peek() &&
    AppState.currentState !== "background"
  );
}

/** Keeps the inbox current, and displays each new notification as a push message. */
export function useNotificationEvents(): void {
  const { push } = useServices();

  useSocketConnect(() => void invalidateNotifications());

  useSocketEvent("notification:new", ({ notification, isPushEnabled }) => {
    const { id, payload } = notification;
    void invalidateNotifications();
    if (ACCOUNT_CHANGE_TYPES.includes(payload.type)) void invalidateOperations("getAccount");
    if (payload.type === "verification_decision") void invalidateOperations("getOwnVerification");
    if (TRANSFER_TYPES.includes(payload.type)) void refreshTransferQueries();
    if (MODERATION_TYPES.includes(payload.type)) refreshAfterModeration();
    if (isPushEnabled && !isOnScreen(payload)) {
      const { title, body } = getNotificationContent(notification);
      void push.display({ id, title, body, payload });
    }
  });

  useSocketEvent("notification:cleared", ({ notificationIds }) => {
    void invalidateNotifications();
    void push.dismiss(notificationIds);
  });
}
