import { getChannel, listChannels, listOpenPhotoEvents, listPosts } from "@/api/generated";

import type { TestUser } from "../../support/users";
import { findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

export async function findChannelId({ client }: TestUser, query = "Königspython") {
  const { data: channels } = await listChannels({ client, query: { query } });
  return channels[0].id;
}

export async function findOpenEventId({ client }: TestUser) {
  const { data: events } = await listOpenPhotoEvents({ client });
  return events[0].id;
}

async function findOwnPostId(user: TestUser) {
  const path = { channel_id: await findChannelId(user) };
  const request = listPosts({ client: user.client, path });
  return (await findRow(request, ({ actions }) => actions.includes("edit"))).id;
}

export const communityArea: ScreenArea = {
  name: "community",
  screens: [
    { name: "channels", route: "/community", login: "pro", emptyState: "newUser" },
    {
      name: "channel",
      route: "/community/channels/[id]",
      login: "pro",
      emptyState: "emptyPages",
      url: async (user) => `/community/channels/${await findChannelId(user)}`,
    },
    {
      name: "channel-with-event",
      route: "/community/channels/[id]",
      login: "pro",
      isStatic: true,
      url: async (user) => `/community/channels/${await findChannelId(user, "Bartagamen")}`,
    },
    {
      name: "new-post",
      route: "/community/channels/[id]/new-post",
      login: "pro",
      url: async (user) => `/community/channels/${await findChannelId(user)}/new-post`,
    },
    {
      name: "post",
      route: "/community/posts/[id]",
      login: "pro",
      emptyState: "emptyPages",
      url: async (user) => `/community/posts/${await findOwnPostId(user)}`,
    },
    {
      name: "edit-post",
      route: "/community/posts/[id]/edit",
      login: "pro",
      url: async (user) => `/community/posts/${await findOwnPostId(user)}/edit`,
    },
    {
      name: "event",
      route: "/community/events/[id]",
      login: "free",
      emptyState: "emptyPages",
      url: async (user) => `/community/events/${await findOpenEventId(user)}`,
    },
    {
      name: "decided-event",
      route: "/community/events/[id]",
      login: "pro",
      isStatic: true,
      url: async (user) => {
        const path = { channel_id: await findChannelId(user) };
        const { data: channel } = await getChannel({ client: user.client, path });
        return `/community/events/${channel.cover!.eventId}`;
      },
    },
    {
      name: "past-events",
      route: "/community/channels/[id]/past-events",
      login: "pro",
      emptyState: "emptyPages",
      url: async (user) => `/community/channels/${await findChannelId(user)}/past-events`,
    },
    {
      name: "submit-entry",
      route: "/community/events/[id]/submit",
      login: "newUser",
      url: async (user) => `/community/events/${await findOpenEventId(user)}/submit`,
    },
  ],
};
