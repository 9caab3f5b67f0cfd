import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import type { NotificationItem, PageNotificationItem } from "@/api/generated";
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { getNotificationRoute } from "@/utils/notification-route";

import { refreshNotificationQueries, markOpenedNotificationRead } from "./notification-cache";
import { useUnreadNotificationCount } from "./use-unread-notification-count";

function openNotification({ id, payload, readAt }: NotificationItem): void {
  if (!readAt) void markOpenedNotificationRead(id);
  const screen = getNotificationRoute(payload)?.screen;
  if (screen) router.navigate(screen);
}

type NotificationInboxResult = {
  query: PagedQuery<PageNotificationItem>;
  unreadCount: number;
  openNotification: (item: NotificationItem) => void;
  markAllRead: () => void;
  isMarkingAllRead: boolean;
};

export function useNotificationInbox(): NotificationInboxResult {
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
