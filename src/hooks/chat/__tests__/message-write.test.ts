import { flushOutbox } from "@/state/outbox";
import { apiMock } from "@/testing/api-mock";
import { mockAcknowledgement } from "@/testing/chat";
import { createTestServices } from "@/testing/create-test-services";
import { createConversation } from "@/testing/factories/chat";
import { startTestOutbox } from "@/testing/outbox";
import { startTestSession } from "@/testing/session";
import { socketMock } from "@/testing/socket-mock";

import { enqueueMessage, messageWrite } from "../message-write";

const conversation = createConversation();

beforeEach(() => {
  jest.useFakeTimers();
  startTestSession(conversation.buyerId);
});

it("sends offline messages in order after a restart", async () => {
  startTestOutbox([messageWrite]);
  enqueueMessage({ ...conversation, id: null }, "Erste");
  enqueueMessage(conversation, "Zweite");
  await jest.advanceTimersByTimeAsync(0);
  mockAcknowledgement(1);
  mockAcknowledgement(2);

  socketMock.acceptConnection();
  startTestOutbox([messageWrite]);
  await jest.advanceTimersByTimeAsync(0);

  expect(socketMock.emitWithAck.mock.calls.map(([, { text }]) => text)).toEqual([
    "Erste",
    "Zweite",
  ]);
});

it("keeps an uploaded image's file until its message is acknowledged", async () => {
  const services = createTestServices();
  startTestOutbox([messageWrite], services);
  apiMock.onPost("/media").reply(201, { id: "media-1" });

  enqueueMessage(conversation, "", "photo.jpg");
  await jest.advanceTimersByTimeAsync(0);
  expect(apiMock.history.post).toHaveLength(1);
  expect(services.outboxFiles.deleteFile).not.toHaveBeenCalled();

  socketMock.acceptConnection();
  mockAcknowledgement(1);
  await flushOutbox();
  expect(services.outboxFiles.deleteFile).toHaveBeenCalledWith("photo.jpg");
});
