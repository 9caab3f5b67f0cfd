import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import type { NotificationItem } from "@/api/generated";
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { getNotificationRoute } from "@/utils/notification-route";

import { refreshNotificationQueries, markOpenedNotificationRead } from "./notification-cache";
import { useUnreadNotificationCount } from "./use-unread-notification-count";

function openNotification({ id, payload, readAt }: NotificationItem): void {
  if (!readAt) void markOpenedNotificationRead(id);
  const screen = getNotificationRoute(payload)?.screen;
  if (screen) router.navigate(screen);
}

export function useNotificationInbox() {
  const query = useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...cursorPagination });
  const unreadCount = useUnreadNotificationCount();
  const markAllMutation = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: refreshNotificationQueries,
  });

  return {
    query,
    unreadCount,
    openNotification,
    markAllRead: () => markAllMutation.mutate({}),
    isMarkingAllRead: markAllMutation.isPending,
  };
}
