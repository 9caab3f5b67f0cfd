import type { NotificationPayload } from "@/api/generated";

/** The server's payloads, and those of the reminders that the phone schedules itself. */
export type PushPayload = NotificationPayload | { type: "feeding_reminder" };

export interface PushMessage {
  /** A message replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  payload: PushPayload;
}

export interface Reminder extends PushMessage {
  /** Must be in the future. Android may deliver the reminder a few minutes late. */
  time: Date;
}

/** A tapped message. It has passed through the operating system, so its content is untrusted. */
export interface OpenedPush {
  id: string | undefined;
  /** The user who was signed in when the message was created. */
  userId: unknown;
  payload: unknown;
}

export interface PushService {
  /** Asks for the permission to show messages, and resolves to whether it is granted. */
  register(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Also reports the tap that started the app. Returns a function that removes `handler`. */
  onOpen(handler: (push: OpenedPush) => void): () => void;
  display(message: PushMessage): Promise<void>;
  /** Removes the displayed messages with `ids`, or all of them. */
  dismiss(ids?: string[]): Promise<void>;
  /** Works while the app is closed. Android holds at most 50 reminders. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminders(): Promise<void>;
}
