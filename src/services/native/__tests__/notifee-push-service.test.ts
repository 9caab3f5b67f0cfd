import notifee, { AlarmType, AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";

import type { PushMessage } from "@/services/push";
import { startTestSession } from "@/testing/session";

import { createNotifeePushService } from "../notifee-push-service";

jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  ...jest.requireActual("@notifee/react-native/jest-mock"),
}));

const { default: validateNotification } = jest.requireActual(
  "@notifee/react-native/dist/validators/validateNotification",
);
const notifeeMock = jest.mocked(notifee);
const itOnAndroid = Platform.OS === "android" ? it : it.skip;

const payload = { type: "chat", conversationId: "conversation" } as const;
const message: PushMessage = { id: "id", title: "Nachricht", body: "<b>A & B</b>", payload };
const notification = { id: "id", data: { userId: "lena", payload: JSON.stringify(payload) } };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const expectedPush = { id: "id", userId: "lena", payload };

beforeEach(() => {
  startTestSession();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

async function displayMessage() {
  await createNotifeePushService().display(message);
  return notifeeMock.displayNotification.mock.lastCall?.[0];
}

it("displays a notification that notifee accepts, with its payload and user", async () => {
  expect(validateNotification(await displayMessage())).toMatchObject(notification);
});

it("keeps a user's text from being rendered as HTML", async () => {
  const expectedBody = Platform.OS === "android" ? "&lt;b>A &amp; B&lt;/b>" : message.body;

  expect((await displayMessage())?.body).toBe(expectedBody);
});

it("schedules a reminder without an exact alarm", async () => {
  const time = new Date("2030-01-01T17:00:00Z");

  await createNotifeePushService().scheduleReminder({ ...message, time });

  expect(notifeeMock.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: time.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it("reports a denied permission", async () => {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED };
  notifeeMock.requestPermission.mockResolvedValue(settings as never);

  expect(await createNotifeePushService().register()).toBe(false);
});

it("displays nothing without the permission", async () => {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED };
  notifeeMock.getNotificationSettings.mockResolvedValueOnce(settings as never);

  expect(await displayMessage()).toBeUndefined();
});

it("reports a tap in the foreground", () => {
  const handler = jest.fn();
  createNotifeePushService().onOpen(handler);

  notifeeMock.onForegroundEvent.mock.lastCall?.[0](pressEvent);

  expect(handler.mock.calls).toEqual([[expectedPush]]);
});

it("ignores a dismissal", () => {
  const handler = jest.fn();
  createNotifeePushService().onOpen(handler);

  notifeeMock.onForegroundEvent.mock.lastCall?.[0]({ ...pressEvent, type: EventType.DISMISSED });

  expect(handler).not.toHaveBeenCalled();
});

describe("at a cold start", () => {
  beforeEach(() => {
    const initialTap = { notification, pressAction: { id: "default" } };
    notifeeMock.getInitialNotification.mockResolvedValue(initialTap);
  });

  it("reports once a tap that arrived before the first render", async () => {
    const handler = jest.fn();
    const push = createNotifeePushService();
    await notifeeMock.onBackgroundEvent.mock.lastCall?.[0](pressEvent);

    push.onOpen(handler);
    await new Promise(setImmediate);

    expect(handler.mock.calls).toEqual([[expectedPush]]);
  });

  itOnAndroid("reports the initial notification", async () => {
    const push = await new Promise(createNotifeePushService().onOpen);

    expect(push).toEqual(expectedPush);
  });
});
