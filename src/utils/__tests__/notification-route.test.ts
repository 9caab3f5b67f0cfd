import { getNotificationRoute } from "../notification-route";

const ID = "0b1f6c1e-5d0a-4c57-9f0e-2f4a8a3c7d11";
const OTHER_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

it.each([
  [{ type: "chat", conversationId: ID }, "/chats", `/chats/${ID}`],
  [{ type: "rating_request", listingId: ID }, "/", `/sheets/rate-purchase?listingId=${ID}`],
  [{ type: "rating_received", sellerId: ID }, "/", `/users/${ID}?tab=ratings`],
  [{ type: "saved_search_match", listingId: ID }, "/", `/listings/${ID}`],
  [
    { type: "post_reply", postId: ID, replyId: OTHER_ID },
    "/community",
    `/community/posts/${ID}?replyId=${OTHER_ID}`,
  ],
  [{ type: "photo_event_win", eventId: ID }, "/community", `/community/events/${ID}`],
  [{ type: "subscription_ended" }, "/", "/account/subscription"],
  [{ type: "verification_decision" }, "/", "/account/verification"],
  [{ type: "report_receipt" }, "/", "/notifications"],
  [{ type: "feeding_reminder" }, "/animals?segment=due", undefined],
])("routes %j", (payload, tab, screen) => {
  expect(getNotificationRoute(payload)).toEqual({ tab, screen });
});

it.each([
  null,
  "chat",
  { url: "/account" },
  { type: "unknown" },
  { type: "chat" },
  { type: "chat", conversationId: [ID] },
  { type: "chat", conversationId: `${ID}/../../account` },
])("refuses %j", (payload) => {
  expect(getNotificationRoute(payload)).toBeNull();
});
