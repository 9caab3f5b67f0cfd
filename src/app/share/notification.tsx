import { useLocalSearchParams } from "expo-router";

import { useLinkRedirect } from "@/hooks/use-link-redirect";
import { getNotificationRoute } from "@/utils/notification-route";

/** The button of a notification mail. Its query parameters are the notification's payload. */
export default function NotificationLinkRoute(): null {
  const payload = useLocalSearchParams();
  useLinkRedirect(getNotificationRoute(payload) ?? { tab: "/", screen: "/notifications" });

  return null;
}
