import { listConversations } from "@/api/generated";

import type { TestUser } from "../../support/users";
import { findListingId, findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

async function getConversationUrl({ client }: TestUser) {
  return `/chats/${(await findRow(listConversations({ client }))).id}`;
}

export const chatArea: ScreenArea = {
  name: "chat",
  screens: [
    { name: "inbox", route: "/chats", login: "free", emptyState: "newUser" },
    { name: "buyer-conversation", route: "/chats/[id]", login: "free", url: getConversationUrl },
    { name: "seller-conversation", route: "/chats/[id]", login: "pro", url: getConversationUrl },
    {
      name: "new-conversation",
      route: "/chats/[id]",
      login: "newUser",
      url: async (user) => `/chats/new?listingId=${await findListingId(user, "Banana Mojave")}`,
    },
    {
      name: "purchase-conversation",
      route: "/chats/[id]",
      login: "free",
      url: async ({ client }) => {
        const request = listConversations({ client });
        return `/chats/${(await findRow(request, ({ listing }) => listing.status === "sold")).id}`;
      },
    },
    { name: "blocked", route: "/chats/blocked", login: "free", emptyState: "newUser" },
    { name: "notifications", route: "/notifications", login: "free", emptyState: "newUser" },
  ],
};
