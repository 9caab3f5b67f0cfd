import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { colors } from "@/constants/theme";
import { i18n } from "@/i18n";
import { session$ } from "@/state/session";

import type { OpenedPush, PushMessage, PushPayload, PushService } from "../push";

/** The drawable that `plugins/with-notification-icon.js` adds. */
const SMALL_ICON = "notification_icon";

const CHANNEL_IMPORTANCES = {
  messages: AndroidImportance.HIGH,
  reminders: AndroidImportance.DEFAULT,
  activity: AndroidImportance.DEFAULT,
};

function getChannelId({ type }: PushPayload): keyof typeof CHANNEL_IMPORTANCES {
  if (type === "chat") return "messages";
  return type === "feeding_reminder" || type === "hatch_reminder" ? "reminders" : "activity";
}

/** notifee renders a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

async function prepareNotification(message: PushMessage): Promise<Notification> {
  const userId = session$.userId.peek() ?? "";
  const channelId = getChannelId(message.payload);
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`notifications.androidChannels.${channelId}`),
    importance: CHANNEL_IMPORTANCES[channelId],
    sound: "default",
  });
  return {
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: { userId, payload: JSON.stringify(message.payload) },
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      color: colors.light.accent,
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: "default" },
    },
    ios: { sound: "default" },
  };
}

function parsePayload(json: unknown): unknown {
  try {
    return JSON.parse(String(json));
  } catch {
    return null;
  }
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Call it while the bundle loads, because Android reports a background tap before any render. */
export function createNotifeePushService(): PushService {
  let openHandler: ((push: OpenedPush) => void) | null = null;
  let unhandledPush: OpenedPush | null = null;
  let hasReportedTap = false;

  function reportTap({ id, data }: Notification): void {
    const push = { id, userId: data?.userId, payload: parsePayload(data?.payload) };
    hasReportedTap = true;
    if (openHandler) {
      openHandler(push);
    } else {
      unhandledPush = push;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
  }

  async function reportInitialTap(): Promise<void> {
    const initialTap = await notifee.getInitialNotification();
    // The tap that started the app can also arrive as an event.
    if (initialTap && !hasReportedTap) reportTap(initialTap.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    register: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission,
    onOpen(handler) {
      openHandler = handler;
      if (unhandledPush) handler(unhandledPush);
      unhandledPush = null;
      if (Platform.OS === "android") void reportInitialTap();
      return () => {
        openHandler = null;
      };
    },
    async display(message) {
      // iOS can reject a notification that the user has not permitted.
      if (!(await hasPermission())) return;
      await notifee.displayNotification(await prepareNotification(message));
    },
    dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),
    async scheduleReminder({ time, ...message }) {
      await notifee.createTriggerNotification(await prepareNotification(message), {
        type: TriggerType.TIMESTAMP,
        timestamp: time.getTime(),
        // An exact alarm needs a permission that Android 14 denies by default.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancelReminders: () => notifee.cancelTriggerNotifications(),
  };
}
