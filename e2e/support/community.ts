import { randomUUID } from "node:crypto";

import { createChannel, createPhotoEvent, createPost, createReply } from "@/api/generated";

import { createUniqueName, signInDemoUser, type TestUser } from "./users";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Creates a channel for one test, so that the demo channels stay unchanged. */
export async function createTestChannel() {
  const { client } = await signInDemoUser("moderator");
  const name = createUniqueName("Eierschlangen");
  const { data: channel } = await createChannel({
    client,
    body: {
      clientId: randomUUID(),
      group: "general",
      germanName: name,
      englishName: name,
      germanDescription: "Dasypeltis und ihr Futter.",
      englishDescription: "Dasypeltis and their food.",
      illustration: "snake",
    },
  });
  return channel;
}

export async function createTestEvent(channelId: string) {
  const { client } = await signInDemoUser("moderator");
  const lastDay = new Date(Date.now() + WEEK_MS).toISOString().slice(0, 10);
  const { data: event } = await createPhotoEvent({
    client,
    body: { clientId: randomUUID(), channelId, theme: createUniqueName("Porträt"), lastDay },
  });
  return event;
}

export async function publishPost({ client }: TestUser, channelId: string, text: string) {
  const { data: post } = await createPost({
    client,
    path: { channel_id: channelId },
    body: { clientId: randomUUID(), text },
  });
  return post;
}

export async function publishReplies({ client }: TestUser, postId: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    await createReply({
      client,
      path: { post_id: postId },
      body: { clientId: randomUUID(), text: `Nachtrag ${index + 1}` },
    });
  }
}
