import { isSameDay } from "date-fns/isSameDay";

import type { ChatMessage } from "@/api/generated";

import type { PendingMessage } from "./message-write";

export type DeliveryStatus = "pending" | "failed" | "sent" | "read";

export type MessageRow = {
  /** Stays the same when a pending message is acknowledged. */
  key: string;
  text: string;
  sentAt: string;
  /** `null` for a received message. */
  status: DeliveryStatus | null;
  isFirstOfDay?: boolean;
  /** Exactly one of `message` and `pendingMessage` is set. */
  message?: ChatMessage;
  pendingMessage?: PendingMessage;
};

function createStoredRow(message: ChatMessage, userId: string): MessageRow {
  const ownStatus = message.readAt ? "read" : "sent";
  return {
    key: `${message.senderId}:${message.clientId}`,
    text: message.text,
    sentAt: message.sentAt,
    status: message.senderId === userId ? ownStatus : null,
    message,
  };
}

export function createPendingRow(pendingMessage: PendingMessage, userId: string): MessageRow {
  return {
    key: `${userId}:${pendingMessage.clientId}`,
    text: pendingMessage.payload.text,
    sentAt: pendingMessage.createdAt,
    status: pendingMessage.status === "failed" ? "failed" : "pending",
    pendingMessage,
  };
}

/** Merges `messages` (newest first) and `pendingMessages` (oldest first), newest first. */
export function buildMessageRows(
  messages: ChatMessage[],
  pendingMessages: PendingMessage[],
  userId: string,
): MessageRow[] {
  const storedRows = messages.map((message) => createStoredRow(message, userId));
  const storedKeys = new Set(storedRows.map((row) => row.key));
  const pendingRows = pendingMessages
    .map((pendingMessage) => createPendingRow(pendingMessage, userId))
    .filter((row) => !storedKeys.has(row.key))
    .reverse();

  return [...pendingRows, ...storedRows].map((row, index, rows) => {
    const olderRow = rows[index + 1];
    return { ...row, isFirstOfDay: !olderRow || !isSameDay(olderRow.sentAt, row.sentAt) };
  });
}

export function hasImage({ message, pendingMessage }: MessageRow): boolean {
  return !!(message?.imageId ?? pendingMessage?.payload.imageFileName);
}

/** Returns the row that a conversation shows at its end. */
export function getLatestRow(
  lastMessage: ChatMessage,
  pendingMessages: PendingMessage[],
  userId: string,
): MessageRow {
  const pendingMessage = pendingMessages.at(-1);
  return pendingMessage
    ? createPendingRow(pendingMessage, userId)
    : createStoredRow(lastMessage, userId);
}
