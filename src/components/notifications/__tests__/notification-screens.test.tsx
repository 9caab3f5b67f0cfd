import { fireEvent, waitFor } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import type { NotificationItem } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createTestServices } from "@/testing/create-test-services";
import { CONVERSATION_ID, createNotification } from "@/testing/factories/notifications";
import { renderApp } from "@/testing/render-app";

describe("the inbox", () => {
  function mockInbox(items: NotificationItem[]) {
    const unreadCount = items.filter((item) => !item.readAt).length;
    apiMock.onGet("/notifications").reply(200, { items, nextCursor: null });
    apiMock.onGet("/notifications/unread").reply(200, { unreadCount });
  }

  it("opens the target of a notification", async () => {
    mockInbox([createNotification()]);
    await renderApp("/notifications");

    fireEvent.press(await screen.findByText("Nachricht von Rheinland Regius"));

    await waitFor(() => expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}`));
  });

  it("marks everything as read", async () => {
    mockInbox([createNotification()]);
    apiMock.onPost("/notifications/read").reply(() => {
      mockInbox([createNotification({ readAt: "2027-01-06T10:00:00Z" })]);
      return [204];
    });
    await renderApp("/notifications");

    fireEvent.press(await screen.findByText("Als gelesen markieren"));

    expect(await screen.findByLabelText(/^Nachricht von/)).toBeOnTheScreen();
  });

  it("asks for an update to read a type from a newer server", async () => {
    mockInbox([createNotification({ payload: { type: "future_type" } as never })]);

    await renderApp("/notifications");

    expect(await screen.findByText("Aktualisiere die App, um sie zu lesen.")).toBeOnTheScreen();
  });
});

describe("the settings", () => {
  const PATH = "/account/notification-settings";
  const setting = { category: "chat", channel: "mail", isEnabled: true };

  beforeEach(() => void apiMock.onGet(PATH).reply(200, { items: [setting] }));

  it("saves a switch", async () => {
    apiMock.onPatch(PATH).reply(204);
    await renderApp(PATH);

    fireEvent.press(await screen.findByRole("switch"));

    await screen.findByRole("switch", { checked: false });
    expect(JSON.parse(apiMock.history.patch[0]?.data)).toEqual({ ...setting, isEnabled: false });
  });

  it("restores a switch that could not be saved", async () => {
    apiMock.onPatch(PATH).networkError();
    await renderApp(PATH);

    fireEvent.press(await screen.findByRole("switch"));

    await screen.findByText(/Keine Verbindung zum Server/);
    expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
  });

  it("leads to the phone's settings after a refused permission", async () => {
    const { push } = createTestServices();
    jest.mocked(push.hasPermission).mockResolvedValue(false);
    jest.mocked(push.register).mockResolvedValue(false);
    await renderApp(PATH, { services: { push } });

    fireEvent.press(await screen.findByText("Mitteilungen erlauben"));

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});
