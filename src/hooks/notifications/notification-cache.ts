import { markNotificationRead } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";

export function refreshNotificationQueries(): Promise<void> {
  return invalidateOperations("listNotifications", "countUnreadNotifications");
}

/** A failure shows no error, because it only leaves the notification unread. */
export async function markOpenedNotificationRead(notificationId: string): Promise<void> {
  await markNotificationRead({ path: { notification_id: notificationId }, throwOnError: false });
  await refreshNotificationQueries();
}
