import { useNotificationEvents } from "@/hooks/notifications/use-notification-events";
import { usePendingRoute } from "@/hooks/use-pending-route";

/** A component of its own, so that a change of route does not render the navigator again. */
export function NotificationListener(): null {
  useNotificationEvents();
  usePendingRoute();
  return null;
}
