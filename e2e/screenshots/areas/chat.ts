import { blockUser, listConversations, pauseListing } from "@/api/generated";

import { sendInquiry } from "../../support/chat";
import { publishListing } from "../../support/listings";
import { registerUser, type TestUser } from "../../support/users";
import { findListingId, findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

const BUYER_NAMES = ["Anna", "Bernd", "Clara", "Deniz", "Emil", "Frieda", "Gregor", "Hanna"];

async function getConversationUrl({ client }: TestUser) {
  return `/chats/${(await findRow(listConversations({ client }))).id}`;
}

// Both functions pause their listing, which keeps it out of the pictures of the market.
async function prepareLongInbox(seller: TestUser) {
  const listing = await publishListing(seller, { title: "Enchi, Nachzucht" });
  for (const displayName of BUYER_NAMES) {
    await sendInquiry(await registerUser({ displayName }), listing.id, "Noch verfügbar?");
  }
  await pauseListing({ client: seller.client, path: { listing_id: listing.id } });
  return "/chats";
}

async function prepareBlockedChat(seller: TestUser) {
  const { client } = seller;
  const listing = await publishListing(seller, { title: "Mojave, adult" });
  const buyer = await registerUser({ displayName: "Max Schnell" });
  await sendInquiry(buyer, listing.id, "Schreib mir auf WhatsApp, mein Kurier holt sie ab.");
  await blockUser({ client, path: { user_id: buyer.user.id } });
  await pauseListing({ client, path: { listing_id: listing.id } });
  return "/chats/blocked";
}

export const chatArea: ScreenArea = {
  name: "chat",
  screens: [
    { name: "inbox", route: "/chats", login: "free", emptyState: "newUser" },
    {
      name: "long-inbox",
      route: "/chats",
      login: "newUser",
      isStatic: true,
      url: prepareLongInbox,
    },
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
    {
      name: "listing-chats",
      route: "/listings/[id]/chats",
      login: "pro",
      emptyState: "emptyPages",
      url: async ({ client, user }) => {
        const request = listConversations({ client });
        const { listing } = await findRow(request, ({ buyerId }) => buyerId !== user.id);
        return `/listings/${listing.id}/chats`;
      },
    },
    { name: "blocked", route: "/chats/blocked", login: "free", emptyState: "newUser" },
    {
      name: "blocked-threads",
      route: "/chats/blocked",
      login: "newUser",
      isStatic: true,
      url: prepareBlockedChat,
    },
    {
      name: "blocked-conversation",
      route: "/chats/[id]",
      login: "newUser",
      url: prepareBlockedChat,
      interact: (page) => page.getByRole("button", { name: "WhatsApp" }).first().click(),
    },
    { name: "notifications", route: "/notifications", login: "free", emptyState: "newUser" },
  ],
};
