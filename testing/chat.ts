import { fireEvent, screen } from "@testing-library/react-native";

import type { ChatConversation, ChatMessage, SendMessageRequest } from "@/api/generated";
import { messageWrite } from "@/hooks/chat/message-write";

import { apiMock } from "./api-mock";
import { createAccount } from "./factories/account";
import { CONVERSATION_ID, createConversation, createMessage } from "./factories/chat";
import { startTestOutbox } from "./outbox";
import { renderApp, runAndSettle } from "./render-app";
import { socketMock } from "./socket-mock";

export function mockMessages(items: ChatMessage[]) {
  apiMock
    .onGet(`/conversations/${CONVERSATION_ID}/messages`)
    .reply(200, { items, nextCursor: null });
}

/** Makes the server acknowledge the next message under `sequence`. */
export function mockAcknowledgement(sequence: number) {
  socketMock.emitWithAck.mockImplementationOnce(
    async (_name, { clientId, text }: SendMessageRequest) => {
      const message = createMessage({
        sequence,
        clientId,
        text,
        senderId: createAccount().id,
        readAt: null,
      });
      return { data: { message, conversation: createConversation({ lastMessage: message }) } };
    },
  );
}

/** Renders the app in a conversation with one message and a connected socket. */
export async function renderConversation(overrides: Partial<ChatConversation> = {}) {
  const conversation = createConversation(overrides);
  apiMock.onGet(`/conversations/${CONVERSATION_ID}`).reply(200, conversation);
  mockMessages([conversation.lastMessage]);
  const { services } = await renderApp(`/chats/${CONVERSATION_ID}`);
  await runAndSettle(() => {
    startTestOutbox([messageWrite], services);
    socketMock.acceptConnection();
  });
  await screen.findByLabelText("Nachrichten");
  return { services };
}

export async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText("Nachricht"), text);
  await runAndSettle(() => fireEvent.press(screen.getByRole("button", { name: "Senden" })));
}
