import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createConversation, createMessage } from "@/testing/factories/chat";
import { renderApp } from "@/testing/render-app";

const UNREAD_TAB = { name: "Ungelesen" };
const SEVEN_TEXTS = Array.from({ length: 7 }, (_, index) => `Frage ${index + 1}`);

function mockThreads(texts: string[], { isUnreadOnly = false } = {}) {
  const items = texts.map((text) =>
    createConversation({ id: text, lastMessage: createMessage({ text }) }),
  );
  apiMock
    .onGet(`/conversations?isUnreadOnly=${isUnreadOnly}`)
    .reply(200, { items, nextCursor: null });
}

test("a short inbox has no filter", async () => {
  mockThreads(["Frage 1"]);
  await renderApp("/chats");

  await screen.findByText("Frage 1");

  expect(screen.queryByRole("tab", UNREAD_TAB)).toBeNull();
});

test("a long inbox can show only its unread threads", async () => {
  mockThreads(SEVEN_TEXTS);
  mockThreads(["Noch da?"], { isUnreadOnly: true });
  await renderApp("/chats");

  fireEvent.press(await screen.findByRole("tab", UNREAD_TAB));

  expect(await screen.findByText("Noch da?")).toBeOnTheScreen();
  expect(screen.queryByText("Frage 1")).toBeNull();
});

test("an empty unread list leads back to all threads", async () => {
  mockThreads(SEVEN_TEXTS);
  mockThreads([], { isUnreadOnly: true });
  await renderApp("/chats");
  fireEvent.press(await screen.findByRole("tab", UNREAD_TAB));

  fireEvent.press(await screen.findByRole("button", { name: "Alle Chats zeigen" }));

  expect(await screen.findByText("Frage 1")).toBeOnTheScreen();
});
