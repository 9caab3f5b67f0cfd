import type { SentMessage } from "@/api/generated";
import { uploadMedia } from "@/api/media";
import { sendSocketEvent } from "@/api/socket";
import type { Services } from "@/services/services";
import { enqueueWrite, type OutboxEntry, type WriteKind } from "@/state/outbox";

import { cacheConversation, cacheListingConversation, cacheMessage } from "./chat-cache";
import { getThreadKey, type Thread } from "./thread";

export type MessagePayload = {
  threadKey: string;
  /** `null` if the conversation was unknown when the message was written. */
  conversationId: string | null;
  listingId: string;
  /** Names the message in the thread list until its conversation exists. */
  listingTitle: string;
  text: string;
  /** A JPEG in the `outboxFiles` service. */
  imageFileName: string | null;
};

export type PendingMessage = OutboxEntry<MessagePayload>;

async function uploadImage(
  fileName: string,
  clientId: string,
  services: Services,
): Promise<string> {
  const uri = services.outboxFiles.getFileUri(fileName);
  const file = await services.createUploadPart({ uri, name: fileName, mimeType: "image/jpeg" });
  const media = await uploadMedia({ file, purpose: "message", clientId });
  return media.id;
}

export const messageWrite: WriteKind<MessagePayload, SentMessage> = {
  name: "message",

  getQueueKey: ({ threadKey }) => threadKey,

  async createRow({ clientId, payload }, services) {
    const { conversationId, text, imageFileName } = payload;
    const imageId = imageFileName && (await uploadImage(imageFileName, clientId, services));
    const listingId = conversationId ? null : payload.listingId;
    return sendSocketEvent("message:send", { clientId, conversationId, listingId, text, imageId });
  },

  async cacheRow({ message, conversation }, { payload }) {
    cacheConversation(conversation);
    if (!payload.conversationId) cacheListingConversation(conversation);
    await cacheMessage(message);
  },

  releaseFiles({ payload }, { outboxFiles }) {
    if (payload.imageFileName) outboxFiles.deleteFile(payload.imageFileName);
  },
};

export function enqueueMessage(
  thread: Thread,
  text: string,
  imageFileName: string | null = null,
): void {
  enqueueWrite(messageWrite, {
    threadKey: getThreadKey(thread),
    conversationId: thread.id,
    listingId: thread.listing.id,
    listingTitle: thread.listing.title,
    text,
    imageFileName,
  });
}
