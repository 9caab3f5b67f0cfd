import { useEffect } from "react";

import type { OpenedPush } from "@/services/push";
import { useServices } from "@/services/services-context";
import { openRouteWhenSignedIn } from "@/state/pending-route";
import { getNotificationRoute } from "@/utils/notification-route";
import { isUuid } from "@/utils/uuid";

function handleTap({ id, userId, payload }: OpenedPush): void {
  const target = getNotificationRoute(payload);
  if (!target || typeof userId !== "string") return;
  // A reminder has no row on the server, and its id is not a UUID.
  openRouteWhenSignedIn({ ...target, userId, notificationId: isUuid(id) ? id : undefined });
}

/** Routes the taps on push messages. Call it once, above the session guard. */
export function usePushTaps(): void {
  const { push } = useServices();
  useEffect(() => push.onOpen(handleTap), [push]);
}
