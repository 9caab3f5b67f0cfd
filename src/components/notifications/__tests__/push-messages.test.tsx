import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { completeSignIn } from "@/api/authentication";
import type { Services } from "@/services/services";
import { activeConversationId$ } from "@/state/active-conversation";
import { apiMock } from "@/testing/api-mock";
import { createTestServices } from "@/testing/create-test-services";
import { createAccount } from "@/testing/factories/account";
import { CONVERSATION_ID, createNotification } from "@/testing/factories/notifications";
import { renderApp } from "@/testing/render-app";
import { socketMock } from "@/testing/socket-mock";

const CONVERSATION_PATH = `/chats/${CONVERSATION_ID}`;
const notification = createNotification();
const chatPush = { id: notification.id, userId: createAccount().id, payload: notification.payload };

async function runAction(action: () => void) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function tapPush({ push }: Services, payload: unknown = chatPush.payload) {
  return runAction(() => jest.mocked(push.onOpen).mock.lastCall?.[0]({ ...chatPush, payload }));
}

function signIn(user = createAccount()) {
  return runAction(() => completeSignIn({ user, accessToken: "access", refreshToken: "refresh" }));
}

async function receiveEvent(eventName: string, payload: unknown) {
  await screen.findByText("Mitteilungen");
  await runAction(() => {
    socketMock.acceptConnection();
    socketMock.emitToApp(eventName, payload);
  });
}

describe("a new notification", () => {
  afterEach(() => activeConversationId$.set(null));

  it("is displayed as a push message", async () => {
    const { services } = await renderApp("/notifications");

    await receiveEvent("notification:new", { notification, isPushEnabled: true });

    expect(services.push.display).toHaveBeenCalledWith({
      id: notification.id,
      title: "Nachricht von Rheinland Regius",
      body: "Noch verfügbar?",
      payload: notification.payload,
    });
  });

  it("is not displayed when its category is switched off", async () => {
    const { services } = await renderApp("/notifications");

    await receiveEvent("notification:new", { notification, isPushEnabled: false });

    expect(services.push.display).not.toHaveBeenCalled();
  });

  it("is not displayed for the conversation on screen", async () => {
    const { services } = await renderApp("/notifications");
    activeConversationId$.set(CONVERSATION_ID);

    await receiveEvent("notification:new", { notification, isPushEnabled: true });

    expect(services.push.display).not.toHaveBeenCalled();
  });

  it("is not displayed for the receipt of a report", async () => {
    const { services } = await renderApp("/notifications");
    const receipt = createNotification({
      payload: { type: "report_receipt", reportId: "report-1" },
    });

    await receiveEvent("notification:new", { notification: receipt, isPushEnabled: true });

    expect(services.push.display).not.toHaveBeenCalled();
  });

  it("is dismissed once it has been read elsewhere", async () => {
    const { services } = await renderApp("/notifications");

    await receiveEvent("notification:cleared", { notificationIds: [notification.id] });

    expect(services.push.dismiss).toHaveBeenCalledWith([notification.id]);
  });
});

describe("a tapped push message", () => {
  async function startAppByTap() {
    const { push } = createTestServices();
    jest.mocked(push.onOpen).mockImplementation((handler) => {
      handler(chatPush);
      return jest.fn();
    });
    await renderApp("/", { services: { push } });
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  it("opens its conversation at a cold start", async () => {
    await startAppByTap();

    expect(screen).toHavePathname(CONVERSATION_PATH);
  });

  it("leads back to the matching tab", async () => {
    await startAppByTap();

    await runAction(router.back);

    expect(screen).toHavePathname("/chats");
  });

  it("marks its notification as read", async () => {
    await startAppByTap();

    expect(apiMock.history.post.map((request) => request.url)).toContain(
      `/notifications/${notification.id}/read`,
    );
  });

  it("opens its target after the sign-in", async () => {
    const { services } = await renderApp("/", { account: null });
    await tapPush(services);

    await signIn();

    expect(screen).toHavePathname(CONVERSATION_PATH);
  });

  it("is dropped when another user signs in", async () => {
    const { services } = await renderApp("/", { account: null });
    await tapPush(services);

    await signIn(createAccount({ id: "another-user" }));

    expect(screen).toHavePathname("/");
  });

  it("keeps another open conversation below its target", async () => {
    const { services } = await renderApp("/chats/another-conversation");
    await screen.findByLabelText("Zurück");
    await tapPush(services);

    await runAction(router.back);

    expect(screen).toHavePathname("/chats/another-conversation");
  });

  it("closes an open sheet first", async () => {
    const { services } = await renderApp("/sheets/market-filter");
    await screen.findByText("Filter");
    await tapPush(services);

    await runAction(router.back);

    expect(screen).toHavePathname("/chats");
  });

  it("opens a tab that is itself the target", async () => {
    const { services } = await renderApp("/notifications");
    await screen.findByText("Mitteilungen");

    await tapPush(services, { type: "feeding_reminder" });

    expect(screen).toHavePathnameWithParams("/animals?segment=due");
  });
});
