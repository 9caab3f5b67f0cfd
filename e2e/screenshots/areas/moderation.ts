import { listVerifications } from "@/api/generated";

import { findChannelId, findOpenEventId } from "./community";
import { findExpoId } from "./map";
import type { TestUser } from "../../support/users";
import { findRow } from "../demo-rows";
import type { ScreenArea, ScreenEntry } from "../screen-entry";

async function findVerificationId({ client }: TestUser) {
  return (await findRow(listVerifications({ client, query: { status: "pending" } }))).id;
}

const SCREENS: Omit<ScreenEntry, "login">[] = [
  { name: "channels", route: "/moderation/channels" },
  { name: "new-channel", route: "/moderation/channels/new", isStatic: true },
  {
    name: "channel",
    route: "/moderation/channels/[id]",
    url: async (user) => `/moderation/channels/${await findChannelId(user)}`,
  },
  { name: "expos", route: "/moderation/expos", emptyState: "emptyPages" },
  { name: "new-expo", route: "/moderation/expos/new", isStatic: true },
  {
    name: "expo",
    route: "/moderation/expos/[id]",
    url: async (user) => `/moderation/expos/${await findExpoId(user)}`,
  },
  { name: "events", route: "/moderation/photo-events", emptyState: "emptyPages" },
  { name: "new-event", route: "/moderation/photo-events/new", isStatic: true },
  {
    name: "channel-picker",
    route: "/sheets/channel-picker",
    url: "/moderation/photo-events/new",
    interact: (page, texts) =>
      page.getByRole("button", { name: texts.communityModeration.events.pickChannel }).click(),
  },
  {
    name: "event",
    route: "/moderation/photo-events/[id]",
    url: async (user) => `/moderation/photo-events/${await findOpenEventId(user)}`,
  },
  {
    name: "edit-event",
    route: "/moderation/photo-events/[id]/edit",
    url: async (user) => `/moderation/photo-events/${await findOpenEventId(user)}/edit`,
  },
  { name: "verifications", route: "/moderation/verifications", emptyState: "emptyPages" },
  {
    name: "verification",
    route: "/moderation/verifications/[id]",
    url: async (user) => `/moderation/verifications/${await findVerificationId(user)}`,
  },
  {
    name: "verification-decision",
    route: "/half-sheets/verification-decision",
    isStatic: true,
    url: async (user) =>
      `/half-sheets/verification-decision?decision=reject&requestId=${await findVerificationId(user)}`,
  },
];

export const moderationArea: ScreenArea = {
  name: "moderation",
  screens: SCREENS.map((screen) => ({ ...screen, login: "moderator" })),
};
