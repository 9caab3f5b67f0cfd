import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { apiMock } from "@/testing/api-mock";
import { mockMessages, renderConversation } from "@/testing/chat";
import { createAccount } from "@/testing/factories/account";
import { CONVERSATION_ID, createMessage, PARTNER_ID } from "@/testing/factories/chat";
import { runAndSettle } from "@/testing/render-app";
import { socketMock } from "@/testing/socket-mock";

const [firstMessage, secondMessage, thirdMessage] = [
  createMessage(),
  createMessage({ sequence: 2 }),
  createMessage({ sequence: 3 }),
];

async function emitToApp(eventName: string, payload: unknown) {
  await runAndSettle(() => socketMock.emitToApp(eventName, payload));
}

it("shows a repeated live message once", async () => {
  await renderConversation();

  await emitToApp("message:new", { message: secondMessage });
  await emitToApp("message:new", { message: secondMessage });

  expect(screen.getAllByText(secondMessage.text)).toHaveLength(1);
});

it("fetches the messages that it missed while disconnected", async () => {
  await renderConversation();
  socketMock.dropConnection();
  mockMessages([secondMessage, firstMessage]);

  await runAndSettle(socketMock.acceptConnection);

  expect(screen.getByText(secondMessage.text)).toBeOnTheScreen();
});

it("fetches missed messages after the access token has expired", async () => {
  await renderConversation();
  socketMock.dropConnection();
  mockMessages([secondMessage, firstMessage]);
  apiMock.onPost("/auth/refresh").reply(200, { accessToken: "renewed", refreshToken: "next" });

  await runAndSettle(() => socketMock.refuseConnection(401));
  await runAndSettle(() => expect(socketMock.acceptConnection()).toEqual({ token: "renewed" }));

  expect(screen.getByText(secondMessage.text)).toBeOnTheScreen();
});

it("fetches a message whose event was lost when the next one arrives", async () => {
  await renderConversation();
  mockMessages([thirdMessage, secondMessage, firstMessage]);

  await emitToApp("message:new", { message: thirdMessage });

  expect(screen.getByText(secondMessage.text)).toBeOnTheScreen();
});

it("reports a message on the open screen as read", async () => {
  await renderConversation();
  socketMock.emitWithAck.mockResolvedValue({ data: null });

  await emitToApp("message:new", { message: { ...secondMessage, readAt: null } });

  expect(socketMock.emitWithAck).toHaveBeenCalledWith("read", {
    conversationId: CONVERSATION_ID,
    sequence: 2,
  });
});

it("leaves a message unread while another screen covers the conversation", async () => {
  await renderConversation();
  await runAndSettle(() => router.push("/chats/blocked"));

  await emitToApp("message:new", { message: { ...secondMessage, readAt: null } });

  expect(socketMock.emitWithAck).not.toHaveBeenCalled();
});

it("marks an own message when the partner has read it", async () => {
  await renderConversation({
    lastMessage: createMessage({ senderId: createAccount().id, readAt: null }),
  });

  await emitToApp("read", {
    conversationId: CONVERSATION_ID,
    sequence: 1,
    readerId: PARTNER_ID,
    readAt: firstMessage.readAt,
  });

  expect(screen.getByLabelText("Du: Nachricht 1, 14:00, gelesen")).toBeOnTheScreen();
});

it("shows the typing state until its timeout", async () => {
  await renderConversation();

  await emitToApp("typing", { conversationId: CONVERSATION_ID });
  expect(screen.getByText("schreibt …")).toBeOnTheScreen();

  await runAndSettle(() => jest.advanceTimersByTime(5_000));
  expect(screen.queryByText("schreibt …")).toBeNull();
});

it("shows the safety note of a message", async () => {
  await renderConversation({ lastMessage: createMessage({ safetyNote: "prepayment" }) });

  expect(screen.getByText("Vorsicht bei Vorkasse")).toBeOnTheScreen();
});

it("says that a moderator removed a message", async () => {
  await renderConversation({ lastMessage: createMessage({ isRemoved: true, text: "" }) });

  expect(screen.getByText("Von der Moderation entfernt")).toBeOnTheScreen();
});

it("says that the partner is on vacation", async () => {
  await renderConversation({ isPartnerOnVacation: true });

  expect(screen.getByText(/Rheinland Regius ist gerade im Urlaub/)).toBeOnTheScreen();
});

it("offers to copy and report a received message on a long press", async () => {
  const { services } = await renderConversation();

  fireEvent(screen.getByText(firstMessage.text), "longPress");

  const actions = jest.mocked(services.dialogs.showMenu).mock.lastCall?.[0].actions;
  expect(actions?.map((action) => action.label)).toEqual(["Text kopieren", "Nachricht melden"]);
});
